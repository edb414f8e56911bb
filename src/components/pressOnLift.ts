import type { GestureResponderEvent, ViewProps } from 'react-native';

/** A finger that strays further than this is scrolling. */
const SLOP = 10;

let down: { x: number; y: number } | null = null;

const strayed = ({ pageX, pageY }: { pageX: number; pageY: number }): boolean =>
  !down || Math.hypot(pageX - down.x, pageY - down.y) > SLOP;

/** Browser touch handlers that press at the end of a clean one-finger tap, and cancel the click that would follow. */
export const pressOnLift = (onPress: (event: GestureResponderEvent) => void): ViewProps => ({
  onTouchStart({ nativeEvent: { touches } }) {
    down = touches.length === 1 ? { x: touches[0]!.pageX, y: touches[0]!.pageY } : null;
  },
  onTouchMove({ nativeEvent: { changedTouches } }) {
    if (strayed(changedTouches[0]!)) down = null;
  },
  onTouchEnd(event) {
    const touch = event.nativeEvent.changedTouches[0]!;
    // A touch that only stops a scroll cannot be cancelled.
    if (strayed(touch) || !event.cancelable) return;
    event.preventDefault();
    onPress({ ...event, nativeEvent: touch });
  },
});
