import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import * as text from '../text';
import { colors, flex, radius, space, type Tone } from '../theme';
import type { IconName } from '../theme/icons';
import { Icon } from './Icon';
import { Text } from './Text';

interface Props {
  label: string;
  icon?: IconName;
  iconTone?: Tone;
  tone?: Tone;
  fill?: Tone;
  testID?: string;
  children?: ReactNode;
}

export const Pill = ({
  label,
  icon,
  tone = 'primary',
  iconTone = tone,
  fill = 'tint',
  testID,
  children,
}: Props): ReactNode => (
  <View style={[styles.pill, { backgroundColor: colors[fill] }]}>
    {icon && <Icon name={icon} tone={iconTone} size={14} />}
    <Text testID={testID} variant="caption" tone={tone}>
      {label}
    </Text>
    {children}
  </View>
);

export const LockBadge = (): ReactNode => (
  <View role="img" aria-label={text.common.locked} style={[flex.centre, styles.lock]}>
    <Icon name="lock-closed" size={13} />
  </View>
);

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: space.xs - 1,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.answer,
  },
  lock: { width: 26, height: 26, borderRadius: radius.pill, backgroundColor: colors.accent },
});
