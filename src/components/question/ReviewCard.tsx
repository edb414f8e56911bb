import { memo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLargeText } from '../../hooks/useTextScale';
import type { Question } from '../../rules/bank/schema';
import * as text from '../../text';
import { flex, radius, space, surfaces } from '../../theme';
import { Icon } from '../Icon';
import { Press } from '../Press';
import { Text } from '../Text';
import { Explanation } from './Explanation';
import { Picture } from './Picture';
import { FlagButton, ReadButton, SaveButton, spokenAnswer } from './QuestionTools';

export const AnswerLine = ({ right, label }: { right: boolean; label: string }): ReactNode => (
  <View style={styles.line}>
    <View role="img" aria-label={right ? text.question.rightAnswer : text.question.yourAnswer} style={styles.mark}>
      <Icon name={right ? 'checkmark' : 'close'} tone={right ? 'right' : 'wrong'} size={16} />
    </View>
    <Text tone={right ? 'right' : 'wrong'}>{label}</Text>
  </View>
);

interface Props {
  question: Question;
  /** An index into the question's own choices, null for a blank, and absent when it was not asked. */
  chosenIndex?: number | null;
  startOpen?: boolean;
}

/** A question with its right answer. A tap opens the explanation. */
export const ReviewCard = memo(function ReviewCard({ question, chosenIndex, startOpen = false }: Props): ReactNode {
  const [open, setOpen] = useState(startOpen);
  const large = useLargeText();
  const { imageKey, choices, correctIndex } = question;
  const missed = chosenIndex !== undefined && chosenIndex !== correctIndex;
  const key = choices[correctIndex]!;
  return (
    <View testID={missed ? 'missed' : 'reviewed'} style={[surfaces.raised, styles.card]}>
      <Press aria-expanded={open} repeatable onPress={() => setOpen(!open)} style={styles.summary}>
        {imageKey && !open && !large && <Picture imageKey={imageKey} size={56} />}
        <View style={[flex.grow, styles.words]}>
          {imageKey && (open || large) && <Picture imageKey={imageKey} size={140} />}
          <Text variant="strong">{question.text}</Text>
          {missed && (
            <AnswerLine right={false} label={chosenIndex === null ? text.question.noAnswer : choices[chosenIndex]!} />
          )}
          <AnswerLine right label={key} />
        </View>
        <Icon name={open ? 'chevron-up' : 'chevron-down'} tone="secondary" size={18} />
      </Press>
      {open && (
        <View style={[flex.tight, styles.more]}>
          <Explanation question={question} />
          <View style={styles.tools}>
            <ReadButton words={`${question.text} ${spokenAnswer(question)}`} />
            <SaveButton question={question} />
            <FlagButton question={question} />
          </View>
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  card: { borderRadius: radius.info },
  summary: { flexDirection: 'row', alignItems: 'flex-start', gap: space.sm, padding: space.md - 2 },
  words: { gap: space.hair * 2 },
  line: { flexDirection: 'row', gap: space.xs },
  mark: { paddingTop: 3 },
  more: { paddingHorizontal: space.md - 2, paddingBottom: space.hair },
  tools: { flexDirection: 'row', justifyContent: 'flex-end' },
});
