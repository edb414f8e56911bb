import type { ReactNode, Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { useAnnounce } from '../hooks/useAnnounce';
import { colors, flex, radius, size, space } from '../theme';
import { Heading, Text, textStyles } from './Text';

interface Props extends TextInputProps {
  label: string;
  hint?: string;
  error?: string | null;
  ref?: Ref<TextInput>;
}

export const Field = ({ label, hint, error, style, ...rest }: Props): ReactNode => (
  <View style={flex.tight}>
    <Heading role={undefined} aria-level={undefined}>
      {label}
    </Heading>
    <TextInput
      aria-label={label}
      aria-invalid={!!error}
      autoCorrect={false}
      placeholderTextColor={colors.secondary}
      style={[textStyles.input, styles.input, !!error && styles.invalid, style]}
      {...rest}
    />
    <FieldNote hint={hint} error={error} />
  </View>
);

export function FieldNote({ hint, error }: Pick<Props, 'hint' | 'error'>): ReactNode {
  useAnnounce(error);
  if (!error) return hint ? <Text variant="detail">{hint}</Text> : null;
  return (
    <Text role="alert" variant="detail" tone="wrong">
      {error}
    </Text>
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: size.target + 6,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.answer,
    borderWidth: 1,
    borderColor: colors.control,
    backgroundColor: colors.surface,
  },
  invalid: { borderColor: colors.wrong },
});
