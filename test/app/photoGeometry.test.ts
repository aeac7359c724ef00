import {
  clampZoom,
  fitSize,
  INITIAL_ZOOM,
  MAX_SCALE,
  transformZoom,
} from '../../src/screens/capture/viewer/zoom';
import {limitSize} from '../../src/shared/utils/size';

const VIEWPORT = {width: 400, height: 800};
const CENTER = {x: 0, y: 0};

test.each([
  [
    {width: 3024, height: 4032},
    {width: 1200, height: 1600},
  ],
  [
    {width: 4000, height: 1803},
    {width: 1600, height: 721},
  ],
  [
    {width: 800, height: 600},
    {width: 800, height: 600},
  ],
])('a photo of %j is uploaded at %j', (size, expectedSize) => {
  expect(limitSize(size, 1600)).toEqual(expectedSize);
});

test.each([
  [2, {width: 400, height: 200}],
  [0.25, {width: 200, height: 800}],
])(
  'a photo with aspect ratio %d fits the viewport at %j',
  (aspectRatio, expectedSize) => {
    expect(fitSize(aspectRatio, VIEWPORT)).toEqual(expectedSize);
  },
);

test('zooming keeps the content under the focal point in position', () => {
  expect(transformZoom(INITIAL_ZOOM, 3, {x: 100, y: -50})).toEqual({
    scale: 3,
    x: -200,
    y: 100,
  });
});

test.each([
  [0.1, 1],
  [100, MAX_SCALE],
])(
  'a zoom factor of %d is limited to a scale of %d',
  (factor, expectedScale) => {
    expect(transformZoom(INITIAL_ZOOM, factor, CENTER).scale).toBe(
      expectedScale,
    );
  },
);

test('a drag stops at the edge of the photo', () => {
  expect(
    clampZoom({scale: 2, x: 900, y: 900}, {width: 400, height: 200}, VIEWPORT),
  ).toEqual({scale: 2, x: 200, y: 0});
});
