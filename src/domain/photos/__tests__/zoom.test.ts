import {
  clampOffset,
  getMaxOffset,
  INITIAL_ZOOM,
  scaleZoom,
  toggleZoom,
  translateZoom,
} from '../zoom';

// At scale 1 the photo is 300 × 400, with a margin of 100 above and below it.
const LAYOUT = { frameWidth: 300, frameHeight: 600, aspectRatio: 3 / 4 };
const WIDE_LAYOUT = { ...LAYOUT, frameWidth: 1000, frameHeight: 400 };
const CENTER = { x: 150, y: 300 };

describe('getMaxOffset', () => {
  test.each([
    ['an unzoomed photo', 1, LAYOUT, { x: 0, y: 0 }],
    ['a photo shorter than the frame', 1.25, LAYOUT, { x: 37.5, y: 0 }],
    ['a photo larger than the frame', 2, LAYOUT, { x: 150, y: 100 }],
    ['a photo narrower than the frame', 2, WIDE_LAYOUT, { x: 0, y: 200 }],
    ['a landscape photo', 2, { ...WIDE_LAYOUT, aspectRatio: 3 / 2 }, { x: 100, y: 200 }],
  ])('returns half the overflow of %s', (_name, scale, layout, expected) => {
    expect(getMaxOffset(scale, layout)).toEqual(expected);
  });
});

describe('clampOffset', () => {
  test('centres the photo on an axis that fits the frame', () => {
    expect(clampOffset({ scale: 2, x: 150, y: 100 }, WIDE_LAYOUT)).toEqual({
      scale: 2,
      x: 0,
      y: 100,
    });
  });
});

describe('translateZoom', () => {
  test.each([
    ['adds the change to the offset', { x: 30, y: -50 }, { x: 40, y: -30 }],
    ['stops at the left and top edges', { x: 900, y: 900 }, { x: 150, y: 100 }],
    ['stops at the right and bottom edges', { x: -900, y: -900 }, { x: -150, y: -100 }],
  ])('%s', (_name, change, expected) => {
    expect(translateZoom({ scale: 2, x: 10, y: 20 }, change, LAYOUT)).toEqual({
      scale: 2,
      ...expected,
    });
  });
});

describe('scaleZoom', () => {
  const zoom = { scale: 2, x: 10, y: 20 };

  function getPhotoPoint(framePoint, { scale, x, y }) {
    return { x: (framePoint.x - CENTER.x - x) / scale, y: (framePoint.y - CENTER.y - y) / scale };
  }

  test('multiplies the scale by the factor', () => {
    expect(scaleZoom(zoom, 1.5, CENTER, LAYOUT).scale).toBe(3);
  });

  test('limits the scale to 5', () => {
    expect(scaleZoom(zoom, 10, CENTER, LAYOUT).scale).toBe(5);
  });

  test.each([0.875, 2, 10])('keeps the focal point fixed at factor %d', factor => {
    const focalPoint = { x: 100, y: 340 };

    const nextZoom = scaleZoom(zoom, factor, focalPoint, LAYOUT);

    expect(getPhotoPoint(focalPoint, nextZoom)).toEqual(getPhotoPoint(focalPoint, zoom));
  });

  test('returns the initial zoom for a scale below 1', () => {
    expect(scaleZoom(zoom, 0.1, CENTER, LAYOUT)).toEqual(INITIAL_ZOOM);
  });
});

describe('toggleZoom', () => {
  test.each([1, 1.02])('zooms in around the focal point from scale %d', scale => {
    expect(toggleZoom({ scale, x: 0, y: 0 }, { x: 100, y: 340 }, LAYOUT)).toEqual({
      scale: 2.5,
      x: 75,
      y: -60,
    });
  });

  test('aligns the top edges for a focal point above the photo', () => {
    expect(toggleZoom(INITIAL_ZOOM, { x: 150, y: 10 }, LAYOUT).y).toBe(200);
  });

  test('resets a zoomed photo', () => {
    expect(toggleZoom({ scale: 1.5, x: 40, y: 0 }, CENTER, LAYOUT)).toEqual(INITIAL_ZOOM);
  });
});
