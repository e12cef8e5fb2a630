import { pressButton } from './photos';
import { expect, pauseTimers } from './test';

const TOUCH_Y = 400;
const DRAG_STEP_COUNT = 10;
const DRAG_STEP_MS = 16;
/** Exceeds the duration of the zoom animation. */
const ANIMATION_RUN_MS = 400;

/**
 * Drives the full-screen photo viewer on a paused clock, so tap timeouts, drag velocities and
 * animations do not depend on the machine's speed. Requires `hasTouch` and `page.clock.install`.
 */
export class PhotoViewerPage {
  constructor(page) {
    this.page = page;
  }

  async openPhoto(name) {
    await pressButton(this.page, name);
    await this.page.getByRole('button', { name: 'Zoom in' }).click({ trial: true });
    await pauseTimers(this.page);
    await this.runAnimations();
  }

  async pressZoomIn() {
    await pressButton(this.page, 'Zoom in');
    await this.runAnimations();
  }

  /** Moves one touch point along each `[startX, endX]`, then releases them. */
  async dragTouches(...paths) {
    const session = await this.page.context().newCDPSession(this.page);
    for (let step = 0; step <= DRAG_STEP_COUNT; step += 1) {
      await session.send('Input.dispatchTouchEvent', {
        type: step === 0 ? 'touchStart' : 'touchMove',
        touchPoints: paths.map(([startX, endX], id) => ({
          id,
          x: startX + ((endX - startX) * step) / DRAG_STEP_COUNT,
          y: TOUCH_Y,
        })),
      });
      await this.page.clock.runFor(DRAG_STEP_MS);
    }
    await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
    await this.runAnimations();
  }

  async tapTwice(x) {
    await this.page.touchscreen.tap(x, TOUCH_Y);
    await this.page.touchscreen.tap(x, TOUCH_Y);
    await this.runAnimations();
  }

  runAnimations() {
    return this.page.clock.runFor(ANIMATION_RUN_MS);
  }

  getPhotoBox() {
    return this.page
      .getByRole('img', { name: / photo, / })
      .last()
      .boundingBox();
  }

  async expectPhotoBox(expected) {
    expect(await this.getPhotoBox()).toMatchObject(expected);
  }

  async expectPose(name) {
    await expect(this.page.getByRole('radio', { name })).toBeChecked();
  }
}
