import { memo, useDeferredValue, type ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { Announcer } from '../../components/Announcer';
import { Pill } from '../../components/Pill';
import { Explanation } from '../../components/question/Explanation';
import { FlagButton, ReadButton, spokenAnswer } from '../../components/question/QuestionTools';
import { Text } from '../../components/Text';
import type { Question } from '../../rules/bank/schema';
import { streakOf } from '../../rules/solo/results';
import type { SoloSession } from '../../rules/solo/session';
import * as text from '../../text';
import { flex, size, space, surfaces } from '../../theme';
import { useAnswer, useLatest } from './useAnswer';

const SHORTEST_STREAK = 2;

/** The part that is the same whatever was answered. */
const Reason = memo(function Reason({ question }: { question: Question }): ReactNode {
  return (
    <>
      <Explanation question={question} />
      <View style={styles.tools}>
        <ReadButton words={spokenAnswer(question)} />
        <FlagButton question={question} />
      </View>
    </>
  );
});

interface Props {
  session: SoloSession;
  question: Question;
  /** Gives the card's top. A scroll to there stops at the end of the page, or keeps a tall card's start in view. */
  onShown: (top: number) => void;
}

/** Laid out in a box of no height while the learner reads the question, so that a tap has only to open the box. */
export function Feedback({ session, question, onShown }: Props): ReactNode {
  const chosen = useAnswer(session);
  const streak = useLatest(session, streakOf);
  const answered = chosen !== null;
  const right = chosen === question.correctIndex;
  const verdict = right ? text.question.right : text.question.notQuite;
  // A new question paints first, and its explanation is prepared after.
  const prepared = useDeferredValue(question, null) === question;
  return (
    <>
      <View
        key={question.id}
        testID={answered ? 'explanation' : undefined}
        aria-hidden={!answered}
        onLayout={({ nativeEvent }) => answered && onShown(nativeEvent.layout.y - space.sm)}
        style={!answered && styles.shut}
      >
        {(prepared || answered) && (
          <View style={[surfaces.inset, flex.tight]}>
            <View style={[flex.wrap, styles.verdict]}>
              <Text variant="action" tone={right ? 'right' : 'wrong'}>
                {answered && verdict}
              </Text>
              {streak >= SHORTEST_STREAK && (
                <Pill icon="flame" label={text.quiz.streak(streak)} tone="onAccentFill" fill="accentFill" />
              )}
            </View>
            <Reason question={question} />
          </View>
        )}
      </View>
      <Announcer message={answered ? `${verdict}. ${right ? question.explanation : spokenAnswer(question)}` : ''} />
    </>
  );
}

const styles = StyleSheet.create({
  // A browser needs `visibility` to keep the keyboard out. A phone ignores it.
  shut: { height: 0, overflow: 'hidden', visibility: 'hidden' } as ViewStyle,
  verdict: { minHeight: space.xl, marginTop: -space.hair * 2, marginRight: 2 * size.target - space.sm },
  tools: { position: 'absolute', top: space.hair * 2, right: space.xs, flexDirection: 'row' },
});
