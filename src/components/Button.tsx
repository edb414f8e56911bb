import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, flex, radius, size, space, surfaces, type Tone } from '../theme';
import type { IconName } from '../theme/icons';
import { Gradient } from './Gradient';
import { Icon } from './Icon';
import { Press, type PressProps } from './Press';
import { Text, type Props as TextProps } from './Text';

const TONES = { primary: 'onPrimary', secondary: 'primary', quiet: 'primary', danger: 'wrong' } satisfies Record<
  string,
  Tone
>;
export type ButtonKind = keyof typeof TONES;

interface ButtonProps extends PressProps, Pick<TextProps, 'fixed'> {
  label: string;
  kind?: ButtonKind;
  icon?: IconName;
  busy?: boolean;
}

export function Button({
  label,
  kind = 'primary',
  icon,
  busy,
  fixed,
  disabled,
  style,
  ...rest
}: ButtonProps): ReactNode {
  const lit = kind === 'primary' && !disabled;
  const tone = disabled ? 'secondary' : TONES[kind];
  return (
    <Press disabled={disabled || busy} style={[styles.base, styles[kind], lit && surfaces.lifted, style]} {...rest}>
      {lit && <Gradient borderRadius={radius.action + 1} />}
      {busy && <ActivityIndicator aria-hidden color={colors[tone]} />}
      {icon && <Icon name={icon} tone={tone} size={18} />}
      <Text variant={kind === 'primary' ? 'action' : 'strong'} tone={tone} fixed={fixed} centre>
        {label}
      </Text>
    </Press>
  );
}

interface IconButtonProps extends PressProps {
  icon: IconName;
  label: string;
  /** With no disc behind it. */
  bare?: boolean;
}

export const IconButton = ({ icon, label, bare, style, ...rest }: IconButtonProps): ReactNode => (
  <Press aria-label={label} style={[flex.centre, styles.round, !bare && styles.disc, style]} {...rest}>
    <Icon name={icon} tone={bare || rest.disabled ? 'secondary' : 'primary'} />
  </Press>
);

const styles = StyleSheet.create({
  base: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    minHeight: size.target + 4,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.action + 1,
  },
  primary: { minHeight: size.button, backgroundColor: colors.tint },
  secondary: { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
  quiet: { minHeight: size.target },
  danger: { backgroundColor: colors.wrongFill },
  round: { width: size.target, height: size.target, borderRadius: radius.pill },
  disc: { backgroundColor: colors.tint },
});
