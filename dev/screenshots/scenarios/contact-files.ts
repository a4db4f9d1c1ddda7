import type { PhoneDriver } from '../../browser/phone-driver';
import { buildConnection } from '../../sample-data/sample-connections';
import type { Scenario } from '../scenario';

const GUEST_LIST = `Hardware meetup, guest list

Name;Company;Job title;Email;Mobile;Date met;Table
Inês Almeida;Tessel;Founder;ines@example.com;+351 21 555 0101;14 Nov 2026;1
Farid Haddad;Moraine;Data scientist;farid@example.com;4,15556E+11;03/04/2026;2
Maximiliana Wolfeschlegelstein-Hausenberger 山田 🚀;;;max@example;;;2
نور حداد;;;noor@example.com;;;3
;;Speaker;;;;3
Greta Larsen;Fieldnote;Product designer;greta@example.com;+45 20 55 01 02;;4
`;
const LONG_LIST = [
  'Name,Email',
  ...Array.from({ length: 20_000 }, (_, index) => `Guest ${index},guest${index}@example.com`),
].join('\n');

async function chooseFile(phone: PhoneDriver, name: string, content: string) {
  await phone.handle.evaluate(
    ({ fakes }, file) => {
      fakes.filePicker.nextFile = file;
    },
    { name, content },
  );
  await phone.press(/(Choose|Import) a(nother)? file/);
}

export const scenario: Scenario = {
  phoneCount: 1,
  async run({ getPhone, capture }) {
    const ada = getPhone(0);
    await ada.seed();
    await ada.press('Profile');
    await ada.press('Settings');
    await ada.scrollToText('Import and export');
    await capture(ada, 'settings');
    await ada.press('Export');
    await capture(ada, 'export-empty');

    const greta = buildConnection('Greta Larsen', { card: { emails: ['greta@example.com'] } });
    await ada.seed({ records: { connections: [greta] } });
    await ada.press('Profile');
    await ada.press('Settings');
    await ada.press('Import');
    await capture(ada, 'import');
    await chooseFile(ada, 'Budget 2027.csv', 'Item,Cost\nVenue,1200');
    await capture(ada, 'refused');
    await chooseFile(ada, 'Guest list.csv', GUEST_LIST);
    await capture(ada, 'preview');
    await ada.scrollToText('People');
    await capture(ada, 'preview-people');
    await ada.press(/Left out/);
    await capture(ada, 'left-out');
    await ada.press('Import 5 people');
    await capture(ada, 'done');
    await chooseFile(ada, 'Greta.vcf', 'BEGIN:VCARD\nFN:Greta Larsen\nEND:VCARD');
    await capture(ada, 'nothing-new');
    await ada.press('Back');
    await ada.press('Export');
    await capture(ada, 'export');
    await ada.press('Export 5 people');
    await ada.press('Back');
    await ada.press('Back');

    await ada.press('Connections');
    await ada.press('Farid Haddad');
    await ada.press('Add to contacts');
    await capture(ada, 'added-to-contacts');
    await ada.handle.evaluate(({ fakes }) => {
      fakes.deviceContacts.permission.status = 'blocked';
    });
    await ada.press('Add to contacts');
    await capture(ada, 'contacts-blocked');

    await ada.seed();
    await ada.press('Profile');
    await ada.press('Settings');
    await ada.press('Import');
    await ada.handle.evaluate(({ fakes }) => {
      fakes.disk.remainingWriteCount = 0;
    });
    await chooseFile(ada, 'Everyone.csv', LONG_LIST);
    await capture(ada, 'reading');
    await ada.press('Import 20,000 people');
    await ada.waitForText('The import didn’t finish');
    await capture(ada, 'disk-full');
  },
};
