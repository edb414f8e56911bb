import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { primaryGradient } from '../theme';

// expo-linear-gradient measures itself and renders again in a browser, which CSS has no need to.
const styles = StyleSheet.create({
  sheen: { backgroundImage: `linear-gradient(${primaryGradient.join()})` } as ViewStyle,
});

export const Gradient = ({ borderRadius }: { borderRadius: number }): ReactNode => (
  <View style={[StyleSheet.absoluteFill, styles.sheen, { borderRadius }]} />
);
