import { within } from '@testing-library/react-native';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { createAppWorld } from '../support/app-world';

it('sets no line height on a title that shrinks to fit', async () => {
  const ada = await createAppWorld().launchApp('Ada');
  const { style } = ada.screen.getByRole('heading', { name: 'Nearby' }).props;
  expect(StyleSheet.flatten(style).lineHeight).toBeUndefined();
});

it('announces an error text to screen readers', async () => {
  const ada = await createAppWorld().launchApp('Ada', { isSignedOut: true });
  await ada.press('Sign in with Apple');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Wellmet is for adults. Confirm your age to continue.',
  );
});

describe('a toast', () => {
  const MESSAGE = 'Check the highlighted fields.';

  async function openSheetDuringToast() {
    const ada = await createAppWorld().launchApp('Ada');
    await ada.press('Profile');
    await ada.press('Edit card');
    await ada.fill('Name', '');
    await ada.press('Save');
    await ada.press('Add social');
    return ada;
  }

  it('is rendered above an open sheet', async () => {
    const ada = await openSheetDuringToast();
    const overlay = ada.screen.UNSAFE_getByType(FullWindowOverlay);
    expect(within(overlay).getByText(MESSAGE)).toBeOnTheScreen();
  });

  it('stays after the sheet closes', async () => {
    const ada = await openSheetDuringToast();
    await ada.press('Close');
    expect(ada.screen.getByText(MESSAGE)).toBeOnTheScreen();
  });
});
