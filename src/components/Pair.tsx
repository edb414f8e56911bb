import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLargeText } from '../hooks/useTextScale';
import { flex, space } from '../theme';

/** Equal columns, which stack when the text is large. */
export function Pair({ children }: { children: ReactNode }): ReactNode {
  if (useLargeText()) return <View style={flex.stack}>{children}</View>;
  return (
    <View style={styles.row}>{Children.map(children, (child) => child && <View style={flex.grow}>{child}</View>)}</View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: space.sm } });
