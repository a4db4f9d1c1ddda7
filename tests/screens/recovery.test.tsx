import { buildConnection } from '@wellmet/dev/sample-data/sample-connections';
import { createAppWorld } from '../support/app-world';

async function crashScanner() {
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const ada = await createAppWorld().launchApp('Ada', {
    records: { connections: [buildConnection('Ben Lindqvist')] },
    configure(fakes) {
      fakes.QrScanner = function FailingScanner() {
        throw new Error('render failed');
      };
    },
  });
  await ada.press(/^Scan/);
  return ada;
}

it('shows the recovery screen after a render error', async () => {
  const ada = await crashScanner();
  expect(ada.screen.getByText('Something went wrong')).toBeOnTheScreen();
});

it('returns to the saved connections on retry', async () => {
  const ada = await crashScanner();
  await ada.press('Try again');
  await ada.press('Connections');
  expect(ada.screen.getByText('Ben Lindqvist')).toBeOnTheScreen();
});
