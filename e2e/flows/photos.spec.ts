import { pressButton, captureThreePoses, unlockPhotos } from '../support/photos';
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
  const VIEWPORT_WIDTH = 390;
  const TOUCH_Y = 400;
  const STEP_COUNT = 10;

  test.use({ hasTouch: true });

  /** Moves one touch point along each `[startX, endX]`. Returns the function that releases them. */
  async function dragTouches(page, paths) {
    const session = await page.context().newCDPSession(page);
    for (let step = 0; step <= STEP_COUNT; step += 1) {
      await session.send('Input.dispatchTouchEvent', {
        type: step === 0 ? 'touchStart' : 'touchMove',
        touchPoints: paths.map(([startX, endX], id) => ({
          id,
          x: startX + ((endX - startX) * step) / STEP_COUNT,
          y: TOUCH_Y,
        })),
      });
    }
    return () => session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  }

  function getPhotoBox(page) {
    return page.getByRole('img', { name: 'Side photo, 10 Jan 2027' }).last().boundingBox();
  }

  test.beforeEach(async ({ page }) => {
    await unlockPhotos(page, { scenario: 'trained' });
    await pressButton(page, 'Side photo, 10 Jan 2027');
    await expect.poll(() => getPhotoBox(page)).toMatchObject({ x: 0, width: VIEWPORT_WIDTH });
  });

  for (const [direction, path, expectedPose] of [
    ['left', [300, 100], 'Back'],
    ['right', [100, 300], 'Front'],
  ]) {
    test(`a swipe to the ${direction} selects ${expectedPose}`, async ({ page }) => {
      const releaseTouches = await dragTouches(page, [path]);
      await releaseTouches();

      await expect(page.getByRole('radio', { name: expectedPose })).toBeChecked();
    });
  }

  test('a pinch magnifies the photo around its focal point until it ends', async ({ page }) => {
    const focalX = 110;
    const releaseTouches = await dragTouches(page, [
      [focalX - 20, focalX - 100],
      [focalX + 20, focalX + 100],
    ]);

    await expect
      .poll(async () => (await getPhotoBox(page)).width)
      .toBeGreaterThan(2 * VIEWPORT_WIDTH);
    const { x, width } = await getPhotoBox(page);
    expect((focalX - x) / width).toBeCloseTo(focalX / VIEWPORT_WIDTH, 1);
    await releaseTouches();
    await expect.poll(() => getPhotoBox(page)).toMatchObject({ x: 0, width: VIEWPORT_WIDTH });
  });
});
