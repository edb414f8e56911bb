import type { ReactNode } from 'react';
import type { GestureResponderEvent } from 'react-native';
import { Springy, type SpringyProps } from './motion';

const DOUBLE_TAP_MS = 300;
const DOUBLE_TAP_DISTANCE = 20;

let last = { x: 0, y: 0, at: -Infinity };

/** The second half of a double tap must not land on whatever the first one brought under the finger. */
function isSecondTap({ timeStamp: at, nativeEvent }: GestureResponderEvent): boolean {
  // A key or a screen reader presses with no position. In a browser, a key on a radio has no `nativeEvent` either.
  const { pageX: x, pageY: y } = nativeEvent ?? { pageX: 0, pageY: 0 };
  if (!x && !y) return false;
  const second = at - last.at < DOUBLE_TAP_MS && Math.hypot(x - last.x, y - last.y) < DOUBLE_TAP_DISTANCE;
  if (!second) last = { x, y, at };
  return second;
}

export interface PressProps extends Omit<SpringyProps, 'children'> {
  children?: ReactNode;
  /** For a control, such as a switch, on which two quick taps mean two things. */
  repeatable?: boolean;
}

/** Everything that can be tapped: it has a role, shows the press, and acts once on a double tap. */
export const Press = ({ onPress, repeatable, ...rest }: PressProps): ReactNode => (
  <Springy role="button" onPress={(event) => (repeatable || !isSecondTap(event)) && onPress?.(event)} {...rest} />
);
