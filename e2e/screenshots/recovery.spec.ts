import { captureScreen } from '../support/captureScreen';
import { openApp, test } from '../support/test';

for (const storage of ['damaged', 'newer', 'read-error']) {
  test(`recovery screen for storage=${storage}`, async ({ page }) => {
    await openApp(page, { storage });
    await captureScreen(page, `recovery-${storage}`);
  });
}
