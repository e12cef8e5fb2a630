import { createFakePhotos } from '../../../../test/fakes/photos/fakeCamera';
import { createTestVault } from '../../../../test/support/storage/photoSupport';

test('returns the aspect ratio of the loaded pose', async () => {
  const { vault, services } = await createTestVault();
  const photos = createFakePhotos();
  const side = { ...photos.side, width: 2048, height: 1536 };
  const set = await vault.saveSet({ ...photos, side }, services.clock.now());
  vault.unlock();

  const result = await vault.loadImage(set, { pose: 'side', size: 'full' });

  expect(result).toMatchObject({ status: 'ready', aspectRatio: 4 / 3 });
});
