import type { ReactNode } from 'react';
import { Modal, StyleSheet, View, type ViewStyle } from 'react-native';
import { colors } from '../theme';
import { Press } from './Press';

interface Props {
  label: string;
  onClose: () => void;
  style: ViewStyle;
  children: ReactNode;
}

/** Dims the screen under a sheet or a dialog. A tap outside, Back and Escape all close it. */
export const Overlay = ({ label, onClose, style, children }: Props): ReactNode => (
  <Modal transparent statusBarTranslucent navigationBarTranslucent aria-label={label} onRequestClose={onClose}>
    <View style={[styles.scrim, style]}>
      <Press role="none" aria-hidden tabIndex={-1} style={StyleSheet.absoluteFill} onPress={onClose} />
      {children}
    </View>
  </Modal>
);

const styles = StyleSheet.create({ scrim: { flex: 1, alignItems: 'center', backgroundColor: colors.scrim } });
