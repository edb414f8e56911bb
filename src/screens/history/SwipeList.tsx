import { useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { SwipeListView } from 'react-native-swipe-list-view';
import { Icon } from '../../components/Icon';
import { Press } from '../../components/Press';
import { screenStyles } from '../../components/Screen';
import { Text } from '../../components/Text';
import * as text from '../../text';
import { colors, flex, space } from '../../theme';

const OPEN_WIDTH = 88;
/** A swipe this long deletes without a further tap. */
const FULL_SWIPE = 160;

interface Props<T> {
  items: T[];
  /** `unlessSwiping` wraps a row's own tap: with a mouse, the end of a swipe is also a click. */
  renderRow: (item: T, unlessSwiping: (action: () => void) => () => void) => ReactElement;
  onDelete: (item: T) => void;
  onEndReached: () => void;
}

/** Swipe to delete. The only user of react-native-swipe-list-view, so that it is easy to replace. */
export function SwipeList<T extends { id: string }>({ items, renderRow, onDelete, onEndReached }: Props<T>): ReactNode {
  const swiping = useRef(false);
  const rest = (): void => void (swiping.current = false);
  const unlessSwiping = (action: () => void) => (): void => {
    if (!swiping.current) action();
    rest();
  };

  return (
    <SwipeListView
      data={items}
      keyExtractor={(item) => item.id}
      contentContainerStyle={[screenStyles.content, styles.flush]}
      onEndReached={onEndReached}
      disableRightSwipe
      recalculateHiddenLayout
      useNativeDriver={false}
      rightOpenValue={-OPEN_WIDTH}
      swipeGestureBegan={() => (swiping.current = true)}
      swipeGestureEnded={(id, { translateX }) => {
        const item = items.find((candidate) => candidate.id === id);
        if (item && translateX < -FULL_SWIPE) onDelete(item);
      }}
      renderItem={({ item }) => (
        <View onTouchStart={rest} onPointerDown={rest} style={styles.front}>
          {renderRow(item, unlessSwiping)}
        </View>
      )}
      renderHiddenItem={({ item }) => (
        // Screen readers and keyboards use the row's own delete button.
        <View aria-hidden style={styles.behind}>
          <Press
            testID="swipe-delete"
            // Straight after a flick, a browser sends no click.
            onLift
            tabIndex={-1}
            onPress={() => onDelete(item)}
            style={[flex.centre, styles.delete]}
          >
            <Icon name="trash-outline" tone="onPrimary" />
            <Text variant="caption" tone="onPrimary">
              {text.history.delete}
            </Text>
          </Press>
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  flush: { gap: 0 },
  // A browser that took a sideways drag for a scroll would send its moves late, and even into the next swipe.
  front: { backgroundColor: colors.page, touchAction: 'pan-y' } as ViewStyle,
  behind: { flex: 1, margin: 1, alignItems: 'flex-end', backgroundColor: colors.wrong },
  delete: { flex: 1, width: OPEN_WIDTH, gap: space.hair },
});
