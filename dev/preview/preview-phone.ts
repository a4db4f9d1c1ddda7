import type { QrScannerProps } from '@wellmet/mobile/src/client/services/qr-scanner';
import type { DeviceServices } from '@wellmet/mobile/src/client/services/services';
import type { FirebaseClients } from '@wellmet/mobile/src/platform/firebase/firebase-clients';
import { browserLocalPersistence } from 'firebase/auth';
import { disableNetwork, enableNetwork } from 'firebase/firestore';
import { createElement, Fragment } from 'react';
import { flushSync } from 'react-dom';
import { createStore } from 'zustand/vanilla';
import { LOOPBACK_HOST } from '../emulators/emulator-config';
import { connectToEmulators, createEmulatorServices } from '../emulators/emulator-services';
import { TEST_LOGINS } from '../emulators/test-logins';
import type { FakeNetwork } from '../fakes/fake-network';
import { createFakePhone, type FakePhone } from '../fakes/fake-phone';
import { seedAccount } from '../sample-data/seed-account';
import { createBrowserAudioPlayer } from './browser-audio-player';
import { createBrowserFilePicker } from './browser-file-picker';
import { browserPhotoLibrary, createSamplePhoto } from './browser-photo-library';
import { createBrowserShareSheet } from './browser-share-sheet';
import { BrowserDateTimeInput } from './BrowserDateTimeInput';
import { BrowserQrScanner } from './BrowserQrScanner';
import { loadPersistentDisk } from './persistent-disk';
import { getPreviewHost, type PreviewPhone } from './preview-host';

/** The fakes, with the browser's own dialogs, sound and downloads where it has them. */
function createBrowserDevice(fakes: FakePhone): DeviceServices {
  return {
    ...fakes,
    photoLibrary: browserPhotoLibrary,
    audioPlayer: createBrowserAudioPlayer(fakes.audioPlayer),
    filePicker: createBrowserFilePicker(fakes.filePicker),
    shareSheet: createBrowserShareSheet(fakes.shareSheet),
    linking: {
      ...fakes.linking,
      async openUrl(url) {
        await fakes.linking.openUrl(url);
        window.open(url, '_blank', 'noopener');
      },
    },
    // The fake is mounted too, so that the control panel can supply a code from outside.
    QrScanner: (props: QrScannerProps) =>
      createElement(
        Fragment,
        null,
        createElement(BrowserQrScanner, props),
        createElement(fakes.QrScanner, props),
      ),
    DateTimeInput: BrowserDateTimeInput,
  };
}

/** Applies the phone's airplane mode to the requests of this frame's Firebase SDK. */
function applyNetworkMode(network: FakeNetwork, firebase: FirebaseClients) {
  const browserFetch = window.fetch;
  window.fetch = async (...args) => {
    await network.sendRequest();
    return browserFetch(...args);
  };
  network.onChange((isOnline) =>
    isOnline ? enableNetwork(firebase.firestore) : disableNetwork(firebase.firestore),
  );
}

/** Builds the phone of this iframe and registers it with the top window. */
export async function startPreviewPhone(phoneIndex: number): Promise<PreviewPhone> {
  const host = getPreviewHost();
  const phoneName = `wellmet-phone-${phoneIndex}`;
  const fakes = createFakePhone(host.world, {
    login: TEST_LOGINS[phoneIndex] ?? TEST_LOGINS[0],
    disk: await loadPersistentDisk(phoneName),
  });
  const firebase = connectToEmulators({ persistence: browserLocalPersistence, appName: phoneName });
  applyNetworkMode(fakes.networkStatus, firebase);
  const services = createEmulatorServices(
    firebase,
    LOOPBACK_HOST,
    createBrowserDevice(fakes),
    fakes.platformSignIn,
  );
  const process = createStore(() => ({ isRunning: true, launchCount: 1 }));

  const phone: PreviewPhone = {
    fakes,
    services,
    document,
    process,
    async restartApp(seed) {
      flushSync(() => process.setState({ isRunning: false }));
      try {
        if (seed)
          await seedAccount(services, {
            ...seed,
            photo: seed.hasPhoto ? await createSamplePhoto(phoneIndex) : undefined,
          });
      } finally {
        process.setState(({ launchCount }) => ({ isRunning: true, launchCount: launchCount + 1 }));
      }
    },
  };
  host.phones.setState({ [phoneIndex]: phone });
  return phone;
}
