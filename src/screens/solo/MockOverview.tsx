import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Press } from '../../components/Press';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { answeredCount, type SoloSession } from '../../rules/solo/session';
import * as text from '../../text';
import { colors, flex, radius, size, space } from '../../theme';

interface Props {
  session: SoloSession;
  onPick: (position: number) => void;
  onFinish: () => void;
  dialog: ReactNode;
  onClose: () => void;
}

/** Every question of a mock as a numbered cell: filled if answered, hollow if blank. */
export function MockOverview({ session, onPick, onFinish, dialog, onClose }: Props): ReactNode {
  function pick(position: number): void {
    onClose();
    onPick(position);
  }
  return (
    <Sheet
      title={text.quiz.overview}
      onClose={onClose}
      dialog={dialog}
      footer={<Button kind="secondary" label={text.quiz.finish} onPress={onFinish} />}
    >
      <Text variant="detail">{text.home.resumeMockDetail(answeredCount(session), session.items.length)}</Text>
      <View style={flex.wrap}>
        {session.items.map(({ answer }, position) => (
          <Press
            key={position}
            aria-label={text.quiz.overviewItem(position + 1, answer !== null)}
            onPress={() => pick(position)}
            style={[
              flex.centre,
              styles.cell,
              answer && styles.answered,
              position === session.position && styles.current,
            ]}
          >
            <Text variant="strong" tone={answer ? 'onPrimary' : 'text'}>
              {position + 1}
            </Text>
          </Press>
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  cell: {
    minWidth: size.target + 2,
    minHeight: size.target,
    padding: space.xs,
    borderRadius: radius.answer,
    borderWidth: 2,
    borderColor: colors.tintDeep,
  },
  answered: { backgroundColor: colors.primary, borderColor: colors.primary },
  current: { borderColor: colors.accent },
});
