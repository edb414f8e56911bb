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
  const [showing, setShowing] = useState<'overview' | 'blanks' | null>(null);
  const blanks = items.length - answeredCount(session);
  const finish = blanks ? () => setShowing('blanks') : onFinish;
  const next = isLast ? finish : () => goTo(position + 1);
  useAnswerKeys(choose, next);

  return (
    <Screen
      scrollRef={scrollRef}
      header={
        <QuizHeader session={session} onQuit={onQuit}>
          <IconButton icon="grid-outline" label={text.quiz.overview} onPress={() => setShowing('overview')} />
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
      {showing === 'overview' && (
        <MockOverview
          session={session}
          onPick={goTo}
          onFinish={blanks ? undefined : onFinish}
          onClose={() => setShowing(null)}
        />
      )}
      {showing === 'blanks' && (
        <Dialog
          title={text.quiz.blanksTitle(blanks)}
          body={text.quiz.blanksBody}
          onClose={() => setShowing(null)}
          actions={[
            { label: text.quiz.toBlank, kind: 'primary', onPress: () => goTo(items.findIndex((item) => !item.answer)) },
            { label: text.quiz.finishAnyway, onPress: onFinish },
          ]}
        />
      )}
    </Screen>
  );
}
