import {useRef, useState} from 'react';
import type {
  GestureResponderEvent,
  LayoutRectangle,
  ViewProps,
} from 'react-native';
import type {Size} from '../../../shared/utils/size';
import {
  clampZoom,
  INITIAL_ZOOM,
  MAX_SCALE,
  transformZoom,
  type Point,
} from './zoom';

const DOUBLE_TAP_INTERVAL_MS = 300;
const DOUBLE_TAP_SCALE = 3;
const MAX_TAP_DISTANCE = 24;

const VIEWPORT_CENTER: Point = {x: 0, y: 0};

interface TouchSample extends Point {
  touchCount: number;
  /** The distance between the first two touches; 0 for a single touch. */
  spread: number;
}

/**
 * Pinch, drag and double-tap zoom for `content` inside `viewport`, whose position is relative to the
 * window. ScrollView's zoom is not used because it exists only on iOS.
 */
export const useZoom = (content: Size, viewport: LayoutRectangle) => {
  const [zoom, setZoom] = useState(INITIAL_ZOOM);
  const previousSample = useRef<TouchSample>(undefined);
  const previousTap = useRef<Point & {time: number}>(undefined);

  const changeZoom = (factor: number, from = VIEWPORT_CENTER, to = from) =>
    setZoom(current =>
      clampZoom(transformZoom(current, factor, from, to), content, viewport),
    );

  const readSample = ({
    nativeEvent: {touches},
  }: GestureResponderEvent): TouchSample => {
    const [first, second = first] = touches;
    return {
      x: (first.pageX + second.pageX - viewport.width) / 2 - viewport.x,
      y: (first.pageY + second.pageY - viewport.height) / 2 - viewport.y,
      touchCount: touches.length,
      spread: Math.hypot(
        first.pageX - second.pageX,
        first.pageY - second.pageY,
      ),
    };
  };

  const isNearPreviousTap = ({x, y, touchCount}: TouchSample) => {
    const tap = previousTap.current;
    return (
      tap !== undefined &&
      touchCount === 1 &&
      Date.now() - tap.time < DOUBLE_TAP_INTERVAL_MS &&
      Math.hypot(x - tap.x, y - tap.y) < MAX_TAP_DISTANCE
    );
  };

  const gestureHandlers: ViewProps = {
    onStartShouldSetResponder: () => true,
    onResponderStart: event => {
      const sample = readSample(event);
      previousSample.current = sample;
      if (isNearPreviousTap(sample)) {
        previousTap.current = undefined;
        changeZoom(zoom.scale > 1 ? 1 / MAX_SCALE : DOUBLE_TAP_SCALE, sample);
      } else {
        previousTap.current = {...sample, time: Date.now()};
      }
    },
    onResponderMove: event => {
      const previous = previousSample.current;
      const sample = readSample(event);
      previousSample.current = sample;
      if (!isNearPreviousTap(sample)) {
        previousTap.current = undefined;
      }
      if (previous?.touchCount === sample.touchCount) {
        const factor =
          previous.spread > 0 ? sample.spread / previous.spread : 1;
        changeZoom(factor, previous, sample);
      }
    },
  };

  return {
    zoom,
    gestureHandlers,
    changeZoom,
    resetZoom: () => setZoom(INITIAL_ZOOM),
  };
};
