import { createFakePhotoLibrary } from '@wellmet/dev/fakes/fake-photo-library';
import { pickPhoto } from '@wellmet/mobile/src/client/profile/pick-photo';
import { expect, it } from 'vitest';

const createLibrary = (overrides) => Object.assign(createFakePhotoLibrary(), overrides);

it('reduces a detailed image until the photo and its thumbnail fit', async () => {
  const { photoBytes, thumbnailBytes } = await pickPhoto(createLibrary({ bytesPerPixel: 0.8 }));
  expect([photoBytes.length, thumbnailBytes.length]).toEqual([18_432, 2_949]);
});

it('rejects an image that no encoding fits', async () => {
  await expect(pickPhoto(createLibrary({ bytesPerPixel: 10 }))).rejects.toMatchObject({
    code: 'photoTooLarge',
  });
});

it('resolves with null when the picker is cancelled', async () => {
  expect(await pickPhoto(createLibrary({ nextImage: null }))).toBeNull();
});
