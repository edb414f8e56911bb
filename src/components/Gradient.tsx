import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { primaryGradient } from '../theme';

/** The navy sheen behind a screen's main action. Render it as the first child. */
export const Gradient = ({ borderRadius }: { borderRadius: number }): ReactNode => (
  <LinearGradient colors={primaryGradient} style={[StyleSheet.absoluteFill, { borderRadius }]} />
);
