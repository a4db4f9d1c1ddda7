import { parseContactFile } from '@wellmet/core';
import { buildConnection } from '../../dev/sample-data/sample-connections';
import { createAppWorld } from '../support/app-world';

const GUEST_LIST =
  'Name,Email,Notes\nIvo Tarn,ivo@example,\nG. Larsen,greta@example.com,Vegan\n,,Lost';
const greta = buildConnection('Greta Larsen', { card: { emails: ['greta@example.com'] } });

function launchApp(connections = [greta]) {
  return createAppWorld().launchApp('Ada Okafor', { records: { connections } });
}

async function openSettingsRow(rowName: string, connections?) {
  const ada = await launchApp(connections);
  await ada.press('Profile');
  await ada.press('Settings');
  await ada.press(rowName);
  return ada;
}

async function openFile(content: string | Uint8Array) {
  const ada = await openSettingsRow('Import');
  ada.fakes.filePicker.nextFile = { name: 'guests.csv', content };
  await ada.press('Choose a file');
  return ada;
}

describe('Import', () => {
  it('fills an empty Connections list', async () => {
    const ada = await launchApp([]);
    await ada.press('Connections');
    await ada.press('Import');
    ada.fakes.filePicker.nextFile = { name: 'ivo.vcf', content: 'BEGIN:VCARD\nFN:Ivo\nEND:VCARD' };
    await ada.press('Choose a file');
    await ada.press('Import 1 person');
    await ada.press('See connections');
    expect(ada.screen.getByRole('button', { name: 'Ivo' })).toBeOnTheScreen();
  });

  it('previews the counts of new, matched and skipped rows', async () => {
    const ada = await openFile(GUEST_LIST);
    expect(ada.screen.getAllByLabelText(/^1 (new|matched|skipped)$/)).toHaveLength(3);
  });

  it('lists each skipped row and dropped value with its cause', async () => {
    const ada = await openFile(GUEST_LIST);
    await ada.press('Left out (2)');
    expect(ada.screen.getAllByText(/^Row/).map((text) => text.props.children)).toEqual([
      'Row 4: It has no name, email, company or phone number.',
      'Row 2 (Ivo Tarn): “ivo@example” isn’t an email address.',
    ]);
  });

  it.each(['utf8', 'utf16le', 'latin1'] as const)(
    'decodes %s without Node’s decoders',
    async (encoding) => {
      const ada = await openFile(Uint8Array.from(Buffer.from('Name,Email\nZoë Müller,', encoding)));
      expect(ada.screen.getByText('Zoë Müller')).toBeOnTheScreen();
    },
  );

  it('has nothing to import the second time', async () => {
    const ada = await openFile('Name\nIvo Tarn');
    await ada.press('Import 1 person');
    ada.fakes.filePicker.nextFile = { name: 'guests.csv', content: 'Name\nIvo Tarn' };
    await ada.press('Import another file');
    expect(ada.screen.getByText('Nothing new to import')).toBeOnTheScreen();
  });

  it('refuses a file above 50 MB with the reason', async () => {
    const ada = await openFile(new Uint8Array(53_000_000));
    expect(ada.screen.getByText(/larger than 50 MB/)).toBeOnTheScreen();
  });

  it('keeps the preview when choosing another file is cancelled', async () => {
    const ada = await openFile(GUEST_LIST);
    await ada.press('Choose another file');
    expect(ada.screen.getByText('Import 2 people')).toBeOnTheScreen();
  });

  it('explains a file that cannot be opened', async () => {
    const ada = await openSettingsRow('Import');
    ada.fakes.filePicker.isFailing = true;
    await ada.press('Choose a file');
    expect(ada.screen.getByText('That file couldn’t be opened')).toBeOnTheScreen();
  });

  it('finishes on a retry after a full disk', async () => {
    const ada = await openFile(GUEST_LIST);
    ada.fakes.disk.remainingWriteCount = 1;
    await ada.press('Import 2 people');
    expect(ada.screen.getByText('The import didn’t finish')).toBeOnTheScreen();
    ada.fakes.disk.remainingWriteCount = Infinity;
    await ada.press('Import 2 people');
    expect(await ada.readRecords('connections')).toMatchObject([{ notes: 'Vegan' }, { notes: '' }]);
  });

  it('leaves during the save after a confirmation', async () => {
    const ada = await openFile(GUEST_LIST);
    jest.spyOn(ada.fakes.keyValueStorage, 'writeEntries').mockReturnValue(new Promise(() => {}));
    await ada.press('Import 2 people');
    await ada.press('Back');
    await ada.press('Stop');
    expect(ada.screen.queryByText('Adding people')).toBeNull();
  });
});

describe('Export', () => {
  const getExportedNames = (ada) =>
    parseContactFile(ada.fakes.shareSheet.sharedFiles[0].bytes).contacts.map(
      (contact) => contact.displayName,
    );

  it('says that the file holds private notes', async () => {
    const ada = await openSettingsRow('Export');
    expect(ada.screen.getByText('Includes your private notes')).toBeOnTheScreen();
  });

  it('shares a dated vCard file', async () => {
    const ada = await openSettingsRow('Export');
    await ada.press('vCard');
    await ada.press('Export 1 person');
    expect(ada.fakes.shareSheet.sharedFiles).toMatchObject([
      {
        fileName: expect.stringMatching(/^wellmet-connections-2027-03-1\d\.vcf$/),
        mimeType: 'text/vcard',
      },
    ]);
  });

  it('exports only the selected people', async () => {
    const ada = await launchApp([greta, buildConnection('Ivo Tarn')]);
    await ada.press('Connections');
    await ada.press('Select');
    await ada.press('Ivo Tarn');
    await ada.press('Export');
    await ada.press('Export 1 person');
    expect(getExportedNames(ada)).toEqual(['Ivo Tarn']);
  });

  it('excludes blocked people', async () => {
    const ada = await openSettingsRow('Export', [greta, buildConnection('Ivo', { blocked: true })]);
    await ada.press('Export 1 person');
    expect(getExportedNames(ada)).toEqual(['Greta Larsen']);
  });

  it('reports a failed share', async () => {
    const ada = await openSettingsRow('Export');
    ada.fakes.shareSheet.isFailing = true;
    await ada.press('Export 1 person');
    expect(ada.screen.getByText(/The file couldn’t be shared/)).toBeOnTheScreen();
  });
});

describe('Add to contacts', () => {
  async function addGreta(permissionAnswer) {
    const ada = await launchApp();
    ada.fakes.deviceContacts.permission.answer = permissionAnswer;
    await ada.press('Connections');
    await ada.press('Greta Larsen');
    await ada.press('Add to contacts');
    return ada;
  }

  it.each([
    ['granted', 'Added to your contacts'],
    ['denied', 'Allow access to your contacts to add this person.'],
  ])('reports the result when permission is %s', async (answer, message) => {
    const ada = await addGreta(answer);
    expect(ada.screen.getByText(message)).toBeOnTheScreen();
  });

  it('offers Settings when permission is blocked', async () => {
    const ada = await addGreta('blocked');
    const openAppSettings = jest.spyOn(ada.fakes.linking, 'openAppSettings');
    await ada.press('Open Settings');
    expect(openAppSettings).toHaveBeenCalledTimes(1);
  });
});
