import { useRef, useState } from 'react';
import type { GestureResponderEvent, ViewProps } from 'react-native';

const DRAG_THRESHOLD = 6;

interface Gesture {
  /** The page position of the view's origin. */
  originX: number;
  originY: number;
  startX: number;
  startY: number;
  isDragging: boolean;
}

/**
 * Selects a chart's item on a tap or a horizontal drag, and clears it on a second tap. A vertical move is left to the
 * page's scrolling. Spread the handlers on a view whose children ignore touches.
 */
export function useChartSelection(findIndex: (x: number, y: number) => number): [number | null, ViewProps] {
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const gesture = useRef<Gesture>({ originX: 0, originY: 0, startX: 0, startY: 0, isDragging: false });

  // On Android a moving touch's location is relative to whichever view is under it, so page positions are used.
  const findEventIndex = ({ nativeEvent }: GestureResponderEvent) =>
    findIndex(nativeEvent.pageX - gesture.current.originX, nativeEvent.pageY - gesture.current.originY);

  const measureMove = ({ nativeEvent }: GestureResponderEvent) => ({
    horizontal: Math.abs(nativeEvent.pageX - gesture.current.startX),
    vertical: Math.abs(nativeEvent.pageY - gesture.current.startY),
  });

  const handlers: ViewProps = {
    onStartShouldSetResponder: () => true,
    onResponderTerminationRequest: () => !gesture.current.isDragging,
    onResponderGrant({ nativeEvent: { pageX, pageY, locationX, locationY } }) {
      const origin = { originX: pageX - locationX, originY: pageY - locationY };
      gesture.current = { ...origin, startX: pageX, startY: pageY, isDragging: false };
    },
    onResponderMove(event) {
      const { horizontal, vertical } = measureMove(event);
      gesture.current.isDragging ||= horizontal > DRAG_THRESHOLD && horizontal > vertical;
      if (gesture.current.isDragging) setSelectedIndex(findEventIndex(event));
    },
    onResponderRelease(event) {
      if (gesture.current.isDragging || measureMove(event).vertical > DRAG_THRESHOLD) return;
      const index = findEventIndex(event);
      setSelectedIndex((current) => (current === index ? null : index));
    },
  };
  return [selectedIndex, handlers];
}
