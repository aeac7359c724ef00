import type {InkImage} from './inkImage';
import type {Rectangle} from './rectangle';

export interface Component extends Rectangle {
  pixelIndexes: number[];
}

/** Returns the 4-connected components of the pixels at or above `threshold`. */
export const findComponents = (
  {data, width}: InkImage,
  threshold: number,
): Component[] => {
  const unvisited = data.slice();
  const neighborOffsets = [-1, 1, -width, width];

  const fillComponent = (startIndex: number): Component => {
    const pixelIndexes = [startIndex];
    const bounds = {left: width, top: Infinity, right: 0, bottom: 0};
    unvisited[startIndex] = 0;
    for (const index of pixelIndexes) {
      const x = index % width;
      const y = (index - x) / width;
      bounds.left = Math.min(bounds.left, x);
      bounds.top = Math.min(bounds.top, y);
      bounds.right = Math.max(bounds.right, x + 1);
      bounds.bottom = Math.max(bounds.bottom, y + 1);
      for (const offset of neighborOffsets) {
        const neighbor = index + offset;
        const isAdjacent = Math.abs((neighbor % width) - x) <= 1;
        if (isAdjacent && unvisited[neighbor] >= threshold) {
          unvisited[neighbor] = 0;
          pixelIndexes.push(neighbor);
        }
      }
    }
    return {...bounds, pixelIndexes};
  };

  const components: Component[] = [];
  for (let index = 0; index < unvisited.length; index++) {
    if (unvisited[index] >= threshold) {
      components.push(fillComponent(index));
    }
  }
  return components;
};
