import type { ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import * as text from '../text';
import { flex, radius, space, surfaces } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';

export function showToast(message: string, kind: 'error' | 'success' = 'error'): void {
  Toast.show({ type: 'card', text1: message, props: { kind } });
  AccessibilityInfo.announceForAccessibility(message);
}

export function showShareOutcome(outcome: 'shared' | 'copied' | 'failed'): void {
  if (outcome === 'copied') showToast(text.common.copied, 'success');
  if (outcome === 'failed') showToast(text.common.copyFailed);
}

const config: ToastConfig = {
  card: ({ text1, props, isVisible }) =>
    isVisible && (
      <View role="alert" style={[surfaces.raised, flex.row, styles.card]}>
        {props.kind === 'error' ? (
          <Icon name="alert-circle" tone="wrong" />
        ) : (
          <Icon name="checkmark-circle" tone="right" />
        )}
        <Text variant="strong">{text1}</Text>
      </View>
    ),
};

export const Toasts = (): ReactNode => (
  <Toast config={config} type="card" topOffset={useSafeAreaInsets().top + space.sm} />
);

const styles = StyleSheet.create({ card: { maxWidth: '92%', borderRadius: radius.info, padding: space.md } });
