import { Dimensions } from 'react-native';
import { IconBadge } from '@wellmet/mobile/src/app/components/ui/elements/IconBadge';
import { createAppWorld } from '../support/app-world';

async function openProfile(fontScale: number) {
  Dimensions.set({ window: { width: 320, height: 568, scale: 2, fontScale } });
  const ada = await createAppWorld().launchApp('Ada Okafor');
  await ada.press('Profile');
  return ada;
}

describe('the system text size', () => {
  it('enlarges a footer button to at most 130%', async () => {
    const ada = await openProfile(2);
    expect(ada.screen.getByText('Share')).toHaveProp('maxFontSizeMultiplier', 1.3);
  });

  it('enlarges the name on a card to at most 150%', async () => {
    const ada = await openProfile(2);
    expect(ada.screen.getByText('Ada Okafor')).toHaveProp('maxFontSizeMultiplier', 1.5);
  });

  it('enlarges a sheet that a footer button opens to 200%', async () => {
    const ada = await openProfile(2);
    await ada.press('Share');
    expect(ada.screen.getByText('Send invite link')).toHaveProp('maxFontSizeMultiplier', 2);
  });

  it.each([
    { fontScale: 1, iconCount: 1 },
    { fontScale: 2, iconCount: 0 },
  ])('gives a row $iconCount icons at fontScale $fontScale', async ({ fontScale, iconCount }) => {
    const ada = await openProfile(fontScale);
    await ada.press('Settings');
    const row = ada.screen.getByRole('button', { name: 'Sign out' });
    expect(row.findAllByType(IconBadge)).toHaveLength(iconCount);
  });
});
