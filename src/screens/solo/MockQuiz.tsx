import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button, IconButton } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { Screen } from '../../components/Screen';
import { useAnswerKeys } from '../../hooks/useAnswerKeys';
import { answeredCount } from '../../rules/solo/session';
import * as text from '../../text';
import { flex } from '../../theme';
import { MockOverview } from './MockOverview';
import { QuestionBody } from './QuestionBody';
import { QuizHeader } from './QuizHeader';
import { useCurrentQuestion, type QuizProps } from './useCurrentQuestion';

export function MockQuiz(props: QuizProps): ReactNode {
  const { session, onQuit, onFinish } = props;
  const { position, items } = session;
  const { question, isLast, choose, goTo, scrollRef } = useCurrentQuestion(props);
  const [overview, setOverview] = useState(false);
  const [asking, setAsking] = useState(false);
  const blanks = items.length - answeredCount(session);
  const finish = blanks ? () => setAsking(true) : onFinish;
  const next = isLast ? finish : () => goTo(position + 1);
  useAnswerKeys(choose, next);

  function goToBlank(): void {
    setOverview(false);
    goTo(items.findIndex((item) => !item.answer));
  }
  const blanksDialog = asking ? (
    <Dialog
      title={text.quiz.blanksTitle(blanks)}
      body={text.quiz.blanksBody}
      onClose={() => setAsking(false)}
      actions={[
        { label: text.quiz.toBlank, kind: 'primary', onPress: goToBlank },
        { label: text.quiz.finishAnyway, onPress: onFinish },
      ]}
    />
  ) : null;

  return (
    <Screen
      scrollRef={scrollRef}
      header={
        <QuizHeader session={session} onQuit={onQuit}>
          <IconButton icon="grid-outline" label={text.quiz.overview} onPress={() => setOverview(true)} />
        </QuizHeader>
      }
      footer={
        <View style={flex.row}>
          <IconButton
            icon="chevron-back"
            label={text.quiz.previous}
            disabled={position === 0}
            onPress={() => goTo(position - 1)}
          />
          <Button
            testID={isLast ? 'mock-finish' : 'next'}
            label={isLast ? text.quiz.finish : items[position]!.answer ? text.quiz.next : text.quiz.skip}
            onPress={next}
            style={flex.grow}
          />
        </View>
      }
    >
      <QuestionBody session={session} question={question} onChoose={choose} />
      {overview ? (
        <MockOverview
          session={session}
          onPick={goTo}
          onFinish={finish}
          dialog={blanksDialog}
          onClose={() => setOverview(false)}
        />
      ) : (
        blanksDialog
      )}
    </Screen>
  );
}
