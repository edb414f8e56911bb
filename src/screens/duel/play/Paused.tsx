import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Notice } from '../../../components/Notice';
import { Explanation } from '../../../components/question/Explanation';
import { Picture } from '../../../components/question/Picture';
import { AnswerLine } from '../../../components/question/ReviewCard';
import { Heading, Text } from '../../../components/Text';
import { useAppDispatch } from '../../../hooks/useStore';
import { useLargeText } from '../../../hooks/useTextScale';
import type { Question } from '../../../rules/bank/schema';
import { revealedRounds } from '../../../rules/duel/score';
import { play } from '../../../stores/duel';
import * as text from '../../../text';
import { flex } from '../../../theme';
import { half } from '../../../theme/duel';
import { HalfButton } from './HalfButton';
import type { Seat } from './seat';

export interface Quitting {
  asking: boolean;
  ask: () => void;
  stay: () => void;
  quit: () => void;
}

const Message = ({ title, body }: { title: string; body: string }): ReactNode => (
  <>
    <Text role="heading" variant="subtitle" centre>
      {title}
    </Text>
    <Text tone="secondary" centre>
      {body}
    </Text>
  </>
);

function LastQuestion({ question, picture }: { question: Question; picture: number }): ReactNode {
  const large = useLargeText();
  return (
    <>
      <Heading>{text.duel.lastQuestion}</Heading>
      <View style={large ? flex.tight : flex.row}>
        {question.imageKey && <Picture imageKey={question.imageKey} size={picture} />}
        <Text variant="strong">{question.text}</Text>
      </View>
      <AnswerLine right label={question.choices[question.correctIndex]!} />
      <Explanation question={question} />
    </>
  );
}

interface Props extends Seat {
  quitting: Quitting;
  /** The window has shrunk, and the question no longer fits. */
  cramped: boolean;
}

/** Nobody is racing here, so this is the one view that scrolls, with text at the user's full size. */
export function Paused({ duel, side, room: { tier }, quitting, cramped }: Props): ReactNode {
  const dispatch = useAppDispatch();
  const last = revealedRounds(duel.match).at(-1);
  const button = (name: string) => ({ tier, testID: `duel-${side}-${name}`, style: flex.grow });

  function body(): ReactNode {
    if (quitting.asking) return <Message title={text.duel.quitTitle} body={text.duel.quitBody} />;
    if (cramped) return <Notice kind="warning" message={text.duelSetup.tooSmall} />;
    if (!last) return <Message title={text.duel.pausedTitle} body={text.duel.pausedBody} />;
    return <LastQuestion question={last.question} picture={tier.picture} />;
  }

  // "Keep going" takes the place of Quit, so a double tap cannot end the match.
  return (
    <>
      <ScrollView testID={`duel-${side}-paused`} tabIndex={0} contentContainerStyle={styles.page}>
        {body()}
      </ScrollView>
      {quitting.asking ? (
        <View key="asking" style={styles.buttons}>
          <HalfButton {...button('confirm-quit')} kind="danger" label={text.duel.quit} onTap={quitting.quit} />
          <HalfButton {...button('stay')} label={text.quiz.keepGoing} onTap={quitting.stay} />
        </View>
      ) : (
        <View key="paused" style={styles.buttons}>
          <HalfButton
            {...button('resume')}
            label={text.duel.resume}
            disabled={cramped}
            onTap={() => dispatch(play({ type: 'resume' }))}
          />
          <HalfButton {...button('quit')} kind="secondary" label={text.quiz.quit} onTap={quitting.ask} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, justifyContent: 'center', gap: half.gap },
  buttons: { flexDirection: 'row', gap: half.outer, marginTop: half.gap },
});
