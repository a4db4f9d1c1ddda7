import { createRecoveredRecord } from '@wellmet/core';
import { buildConnection, createSampleConnections } from '../../sample-data/sample-connections';
import type { Scenario } from '../scenario';

const RECOVERED_RECORDS = [
  createRecoveredRecord(
    'connections',
    buildConnection('Priya Larsen', { notes: 'Wants an introduction to a firmware lead.' }),
  ),
  createRecoveredRecord('meetups', {
    id: 'coffee',
    connectionId: 'deleted',
    date: '2027-01-04T10:00:00.000Z',
    note: 'Coffee near the station. Promised to send the slides.',
  }),
];

export const scenario: Scenario = {
  phoneCount: 2,
  async run({ getPhone, capture }) {
    const [ada, newPhone] = [getPhone(0), getPhone(1)];
    const connections = createSampleConnections(400, Date.now());
    await ada.seed({ hasPhoto: true, records: { connections } });
    await ada.press('Connections');
    await capture(ada, 'offer');
    await ada.press('Set up sync');
    await capture(ada, 'off');
    await ada.press(/^Sync this phone/);
    await ada.waitForText(/^Sent [1-9]/);
    await capture(ada, 'uploading');
    await ada.waitForText('Up to date');
    await capture(ada, 'up-to-date');

    const login = await ada.handle.evaluate(({ fakes }) => fakes.platformSignIn.login);
    await newPhone.handle.evaluate(
      ({ fakes }, value) => (fakes.platformSignIn.login = value),
      login,
    );
    await newPhone.press('I am 18 or older');
    await newPhone.press('Sign in with Google');
    await newPhone.waitForText('Welcome back');
    await capture(newPhone, 'restore-offer');
    await newPhone.press('Restore my data');
    await newPhone.waitForText('Restoring…');
    await capture(newPhone, 'restoring');
    await newPhone.press('Profile');
    await capture(newPhone, 'restored');

    await ada.seed({ records: { recoveredRecords: RECOVERED_RECORDS } });
    await ada.press('Connections');
    await capture(ada, 'recovered-notice');
    await ada.press('Review');
    await capture(ada, 'recovered');
    await ada.setNetworkMode('offline');
    await ada.press('Restore: Priya Larsen');
    await ada.press('Back');
    await ada.press('Profile');
    await ada.press('Settings');
    await ada.scrollToText('Backup');
    await capture(ada, 'settings-offline');
    await ada.press(/^Cloud sync/);
    await capture(ada, 'offline');
    await ada.press(/^Sync this phone/);
    await capture(ada, 'remove-offer');
    await ada.press('Keep it');
    await capture(ada, 'copy-kept');
  },
};
