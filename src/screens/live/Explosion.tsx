import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { Decor } from '../../components/Icon';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import type { DecorName } from '../../theme/decor';
import { liveLook } from '../../theme/live';

const { blastMs, blastScale } = liveLook;

function Blast({ car, size }: { car: DecorName; size: number }): ReactNode {
  const run = useSharedValue(0);
  useEffect(() => run.set(withTiming(1, { duration: blastMs })), [run]);
  const thrown = useAnimatedStyle(() => ({
    opacity: 1 - run.get(),
    transform: [{ translateY: -size * run.get() }, { rotate: `${200 * run.get()}deg` }],
  }));
  const fire = useAnimatedStyle(() => ({
    transform: [{ scale: interpolate(run.get(), [0, 0.4, 1], [0, blastScale, 1]) }],
  }));
  return (
    <View>
      <Animated.View style={[StyleSheet.absoluteFill, thrown]}>
        <Decor name={car} size={size} />
      </Animated.View>
      <Animated.View style={fire}>
        <Decor name="collision" size={size} />
      </Animated.View>
    </View>
  );
}

interface Props {
  car: DecorName;
  size: number;
  /** False for a crash of an earlier round, which shows only the wreck. */
  playing: boolean;
}

export const Explosion = ({ car, size, playing }: Props): ReactNode =>
  useReducedMotion() || !playing ? <Decor name="collision" size={size} /> : <Blast car={car} size={size} />;
