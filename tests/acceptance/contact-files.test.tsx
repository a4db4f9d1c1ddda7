import { parse } from 'csv-parse/sync';
import { buildConnection } from '../../dev/sample-data/sample-connections';
import { createAppWorld } from '../support/app-world';

const ROWS = [
  {
    name: 'Ivo Tarn',
    links: 'https://ivo.example',
    tags: 'Investor; Expo Day',
    metAt: '2027-03-03T10:00:00.000Z',
  },
  {
    name: 'Li, "Zoë"',
    links: 'https://a.example; https://b.example',
    tags: 'Press',
    metAt: '2027-03-02T10:00:00.000Z',
  },
  {
    name: '山田 太郎',
    links: 'https://yamada.example',
    tags: '友達',
    metAt: '2027-03-01T10:00:00.000Z',
  },
];

it('check 10: the CSV export of 3 connections has a header and 3 rows with name, links, tags and metAt', async () => {
  const connections = ROWS.map(({ name, links, tags, metAt }) =>
    buildConnection(name, {
      metAt,
      tags: tags.split('; '),
      card: { links: links.split('; ').map((url) => ({ label: 'Site', url })) },
    }),
  );
  const ada = await createAppWorld().launchApp('Ada Okafor', { records: { connections } });

  await ada.press('Profile');
  await ada.press('Settings');
  await ada.press('Export');
  await ada.press('CSV');
  await ada.press('Export 3 people');

  const [file] = ada.fakes.shareSheet.sharedFiles;
  expect(parse(Buffer.from(file.bytes), { bom: true, columns: true })).toMatchObject(ROWS);
});
