import { pressButton, captureThreePoses, unlockPhotos } from '../support/photos';
import { PhotoViewerPage } from '../support/PhotoViewerPage';
import { expect, test } from '../support/test';

test('a captured set is locked after a relaunch and decrypts to an image', async ({ page }) => {
  await page.clock.install();
  await unlockPhotos(page, { scenario: 'no-plan' });
  await pressButton(page, 'New photos');
  await captureThreePoses(page);
  await pressButton(page, 'Save set');
  await page.getByText('Private vault · 1 set').waitFor();

  await unlockPhotos(page, { scenario: 'no-plan' });

  const photo = page.getByRole('button', { name: 'Back photo, 11 Jan 2027' }).locator('img');
  await expect(photo).toHaveJSProperty('naturalWidth', 900);
});

test('dragging moves the divider', async ({ page }) => {
  await unlockPhotos(page, { scenario: 'trained' });
  await pressButton(page, 'Compare');
  const divider = page.getByRole('slider', { name: 'Divider' });
  await divider.hover();
  const { x, y, width, height } = await divider.boundingBox();

  await page.mouse.down();
  await page.mouse.move(x + width / 2 + 90, y + height / 2, { steps: 6 });
  await page.mouse.up();

  await expect(divider).toHaveAttribute('aria-valuenow', '75');
});

test.describe('viewer', () => {
  const FRAME_WIDTH = 390;
  const ZOOMED_WIDTH = 2.5 * FRAME_WIDTH;
  const FOCAL_X = 110;

  let viewer;

  test.use({ hasTouch: true });

  test.beforeEach(async ({ page }) => {
    await page.clock.install();
    await unlockPhotos(page, { scenario: 'trained' });
    viewer = new PhotoViewerPage(page);
    await viewer.openPhoto('Side photo, 10 Jan 2027');
    await viewer.expectPhotoBox({ x: 0, width: FRAME_WIDTH });
  });

  for (const [direction, path, expectedPose] of [
    ['left', [300, 100], 'Back'],
    ['right', [100, 300], 'Front'],
  ]) {
    test(`a swipe to the ${direction} selects ${expectedPose}`, async () => {
      await viewer.dragTouches(path);

      await viewer.expectPose(expectedPose);
    });
  }

  test('a pinch zooms around its focal point, and the zoom stays', async () => {
    await viewer.dragTouches([FOCAL_X - 20, FOCAL_X - 100], [FOCAL_X + 20, FOCAL_X + 100]);

    const { x, width } = await viewer.getPhotoBox();
    expect(width).toBeGreaterThan(2 * FRAME_WIDTH);
    expect((FOCAL_X - x) / width).toBeCloseTo(FOCAL_X / FRAME_WIDTH, 1);
  });

  test('a double tap zooms in at its point', async () => {
    await viewer.tapTwice(FOCAL_X);

    await viewer.expectPhotoBox({ x: FOCAL_X - 2.5 * FOCAL_X, width: ZOOMED_WIDTH });
  });

  test.describe('when zoomed', () => {
    test.beforeEach(async () => {
      await viewer.pressZoomIn();
      await viewer.expectPhotoBox({ width: ZOOMED_WIDTH });
    });

    test('a drag pans to the edge of the photo and keeps the pose', async () => {
      await viewer.dragTouches([385, 5]);

      await viewer.expectPhotoBox({ x: FRAME_WIDTH - ZOOMED_WIDTH, width: ZOOMED_WIDTH });
      await viewer.expectPose('Side');
    });

    test('a double tap zooms out', async () => {
      await viewer.tapTwice(FOCAL_X);

      await viewer.expectPhotoBox({ x: 0, width: FRAME_WIDTH });
    });

    test('a pinch that moves sideways zooms out and keeps the pose', async () => {
      await viewer.dragTouches([30, 40], [380, 80]);

      await viewer.expectPhotoBox({ x: 0, width: FRAME_WIDTH });
      await viewer.expectPose('Side');
    });
  });
});
