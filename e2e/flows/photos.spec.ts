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
