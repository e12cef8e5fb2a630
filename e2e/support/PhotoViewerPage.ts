import { expect, pauseTimers } from './test';

const TOUCH_Y = 400;
const DRAG_STEP_COUNT = 10;

/** Drives the full-screen photo viewer. Requires `hasTouch` and `page.clock.install`. */
export class PhotoViewerPage {
  constructor(page) {
    this.page = page;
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
    }
    await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  }

  /** Pauses the timers, so the double tap's timeout cannot expire between the taps. */
  async tapTwice(x) {
    await pauseTimers(this.page);
    await this.page.touchscreen.tap(x, TOUCH_Y);
    await this.page.touchscreen.tap(x, TOUCH_Y);
    await this.page.clock.resume();
  }

  getPhotoBox() {
    return this.page
      .getByRole('img', { name: / photo, / })
      .last()
      .boundingBox();
  }

  async expectPhotoBox(expected) {
    await expect.poll(() => this.getPhotoBox()).toMatchObject(expected);
  }

  async expectPose(name) {
    await expect(this.page.getByRole('radio', { name })).toBeChecked();
  }
}
