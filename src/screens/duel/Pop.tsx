import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { css, cubicBezier } from 'react-native-reanimated';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { duelMotion } from '../../theme/duel';

export const SPRING = cubicBezier(...duelMotion.spring);

const pop = {
  animationName: css.keyframes({
    from: { opacity: 0, transform: [{ scale: duelMotion.popFrom }] },
    to: { opacity: 1, transform: [{ scale: 1 }] },
  }),
  animationDuration: duelMotion.popMs,
  animationTimingFunction: SPRING,
  animationFillMode: 'backwards',
} as const;

/** Springs in when it mounts. Give it a new key to play it again. */
export function Pop({ delay = 0, style, ...rest }: ViewProps & { delay?: number }): ReactNode {
  const still = useReducedMotion();
  return <Animated.View style={[style, !still && { ...pop, animationDelay: delay }]} {...rest} />;
}
