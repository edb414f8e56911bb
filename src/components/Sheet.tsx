import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import * as text from '../text';
import { colors, flex, radius, size, space } from '../theme';
import { IconButton } from './Button';
import { FadeUp } from './motion';
import { Overlay } from './Overlay';
import { Text } from './Text';

interface Props {
  title: string;
  onClose: () => void;
  footer?: ReactNode;
  /** Takes the sheet's place while it is there. */
  dialog?: ReactNode;
  children: ReactNode;
}

export function Sheet({ title, onClose, footer, dialog, children }: Props): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <Overlay label={title} onClose={onClose} style={{ justifyContent: 'flex-end', paddingTop: insets.top + space.lg }}>
      {dialog ?? (
        <FadeUp style={[styles.sheet, { paddingBottom: insets.bottom + space.md }]}>
          <View style={[flex.row, styles.edge]}>
            <Text role="heading" variant="subtitle" style={flex.grow}>
              {title}
            </Text>
            <IconButton icon="close" label={text.common.close} onPress={onClose} />
          </View>
          <ScrollView tabIndex={0} contentContainerStyle={[flex.loose, styles.edge]}>
            {children}
          </ScrollView>
          {footer ? <View style={[flex.stack, styles.edge]}>{footer}</View> : null}
        </FadeUp>
      )}
    </Overlay>
  );
}

const styles = StyleSheet.create({
  sheet: {
    width: '100%',
    maxWidth: size.column,
    maxHeight: '100%',
    gap: space.sm,
    paddingTop: space.md,
    borderTopLeftRadius: radius.action,
    borderTopRightRadius: radius.action,
    backgroundColor: colors.surface,
  },
  edge: { paddingHorizontal: space.md, paddingBottom: space.hair },
});
