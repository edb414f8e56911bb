import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Pill } from '../../components/Pill';
import { Explanation } from '../../components/question/Explanation';
import { FlagButton, ReadButton } from '../../components/question/QuestionTools';
import { Text } from '../../components/Text';
import type { Question } from '../../rules/bank/schema';
import * as text from '../../text';
import { flex, space, surfaces } from '../../theme';

const SHORTEST_STREAK = 2;

export function spokenFeedback({ choices, correctIndex, explanation }: Question, right: boolean): string {
  const verdict = right
    ? `${text.question.right}.`
    : `${text.question.notQuite}. ${text.question.answerIs(choices[correctIndex]!)}`;
  return `${verdict} ${explanation}`;
}

interface Props {
  question: Question;
  right: boolean;
  streak: number;
  /** Gives the card's top. A scroll to there stops at the end of the page, or keeps a tall card's start in view. */
  onLayout: (top: number) => void;
}

export const Feedback = ({ question, right, streak, onLayout }: Props): ReactNode => (
  <View
    testID="explanation"
    onLayout={({ nativeEvent }) => onLayout(nativeEvent.layout.y - space.sm)}
    style={[surfaces.inset, flex.tight]}
  >
    <View style={styles.top}>
      <View style={[flex.wrap, flex.grow]}>
        <Text variant="action" tone={right ? 'right' : 'wrong'}>
          {right ? text.question.right : text.question.notQuite}
        </Text>
        {streak >= SHORTEST_STREAK && (
          <Pill icon="flame" label={text.quiz.streak(streak)} tone="onAccentFill" fill="accentFill" />
        )}
      </View>
      <ReadButton words={spokenFeedback(question, right)} />
      <FlagButton question={question} />
    </View>
    <Explanation question={question} />
  </View>
);

const styles = StyleSheet.create({
  top: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: -space.sm,
    marginBottom: -space.xs,
    marginRight: -space.sm,
  },
});
