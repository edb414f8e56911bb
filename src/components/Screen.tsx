import { useNavigation } from '@react-navigation/native';
import type { ReactNode, Ref } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLargeText } from '../hooks/useTextScale';
import { goBack } from '../navigation/routes';
import * as text from '../text';
import { colors, flex, size, space } from '../theme';
import { IconButton } from './Button';
import { StorageNotice } from './StorageNotice';
import { Text } from './Text';

interface TitleBarProps {
  title: string;
  action?: ReactNode;
}

export function TitleBar({ title, action }: TitleBarProps): ReactNode {
  const navigation = useNavigation();
  return (
    <View style={[flex.row, !!action && styles.wraps]}>
      <IconButton icon="chevron-back" label={text.common.back} onPress={() => goBack(navigation)} />
      <Text role="heading" variant="subtitle" style={flex.stretch}>
        {title}
      </Text>
      {action}
    </View>
  );
}

interface ScreenProps {
  /** Gives the screen a title bar with Back. */
  title?: string;
  header?: ReactNode;
  /** Pinned under the thumb. */
  footer?: ReactNode;
  /** For a footer so tall that, with large text, it would leave no room for the page. */
  footerScrollsWithLargeText?: boolean;
  /** False when the child is a list that scrolls by itself, with `screenStyles.content` as its container style. */
  scroll?: boolean;
  scrollRef?: Ref<ScrollView>;
  children: ReactNode;
}

/** A centred column inside the safe area that stays usable with the keyboard open. */
export function Screen({
  title,
  header,
  footer,
  footerScrollsWithLargeText,
  scroll = true,
  scrollRef,
  children,
}: ScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  const pinned = !(useLargeText() && footerScrollsWithLargeText);
  const top = header ?? (title && <TitleBar title={title} />);
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      <View role="main" style={[flex.fill, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
        {top ? <View style={[screenStyles.column, styles.header]}>{top}</View> : null}
        <StorageNotice style={[screenStyles.column, styles.header]} />
        {scroll ? (
          <ScrollView
            ref={scrollRef}
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={screenStyles.content}
          >
            {children}
            {!pinned && footer}
          </ScrollView>
        ) : (
          children
        )}
        {footer && pinned ? <View style={[screenStyles.column, styles.footer]}>{footer}</View> : null}
      </View>
    </KeyboardAvoidingView>
  );
}

const column = { width: '100%', maxWidth: size.column, alignSelf: 'center', paddingHorizontal: space.md } as const;

export const screenStyles = StyleSheet.create({
  column,
  content: { ...column, flexGrow: 1, gap: space.md - 2, paddingTop: space.sm, paddingBottom: space.md },
});

const styles = StyleSheet.create({
  wraps: { flexWrap: 'wrap', rowGap: 0 },
  page: { flex: 1, backgroundColor: colors.page },
  header: { paddingTop: space.sm, paddingBottom: space.hair, gap: space.sm },
  footer: { paddingTop: space.xs, paddingBottom: space.md - 2, gap: space.sm },
});
