/** Pixel coordinates. `right` and `bottom` are exclusive. */
export interface Rectangle {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export const getWidth = ({left, right}: Rectangle) => right - left;
export const getHeight = ({top, bottom}: Rectangle) => bottom - top;
export const getArea = (rectangle: Rectangle) =>
  getWidth(rectangle) * getHeight(rectangle);
export const getCenterX = ({left, right}: Rectangle) => (left + right) / 2;
export const getCenterY = ({top, bottom}: Rectangle) => (top + bottom) / 2;

export const getUnion = (rectangles: Rectangle[]): Rectangle => ({
  left: Math.min(...rectangles.map(({left}) => left)),
  top: Math.min(...rectangles.map(({top}) => top)),
  right: Math.max(...rectangles.map(({right}) => right)),
  bottom: Math.max(...rectangles.map(({bottom}) => bottom)),
});

export const padRectangle = (
  {left, top, right, bottom}: Rectangle,
  paddingX: number,
  paddingY = paddingX,
): Rectangle => ({
  left: left - paddingX,
  top: top - paddingY,
  right: right + paddingX,
  bottom: bottom + paddingY,
});

/** Negative when the rectangles are apart. */
export const getHorizontalOverlap = (a: Rectangle, b: Rectangle) =>
  Math.min(a.right, b.right) - Math.max(a.left, b.left);

export const isOnSameRow = (a: Rectangle, b: Rectangle) =>
  Math.abs(getCenterY(a) - getCenterY(b)) <
  Math.max(getHeight(a), getHeight(b)) / 2;

export const isIntersecting = (a: Rectangle, b: Rectangle) =>
  getHorizontalOverlap(a, b) > 0 && a.top < b.bottom && b.top < a.bottom;
