import { useMemo, type ReactNode } from 'react';
import { Button } from '../../components/Button';
import { ReadinessCard } from '../../components/ReadinessCard';
import { Screen } from '../../components/Screen';
import { Heading, Text } from '../../components/Text';
import { withCurrentBank, type BankProps } from '../../components/WithBank';
import { useLearner } from '../../hooks/useLearner';
import { useStartSession } from '../../hooks/useStartSession';
import { useAppSelector } from '../../hooks/useStore';
import { planOf } from '../../rules/study/plan';
import { readinessOf } from '../../rules/study/readiness';
import { quickPractice } from '../../rules/study/request';
import { selectProgress } from '../../stores/progress';
import * as text from '../../text';
import { ScoreChart } from './ScoreChart';
import { TestDate } from './TestDate';

function Readiness({ bank }: BankProps): ReactNode {
  const { state } = bank;
  const learner = useLearner(state.code);
  const readiness = useMemo(() => readinessOf(bank, learner), [bank, learner]);
  const scores = useAppSelector((s) => selectProgress(s, state.code).scores);
  const { start, dialog } = useStartSession(state.code);
  const subject = readiness.stage === 'unknown' ? null : readiness.bestGain;
  const label = subject ? text.readiness.practice(text.subjects[subject]) : text.home.start;

  return (
    <Screen
      title={text.readiness.title}
      footerScrollsWithLargeText
      footer={<Button label={label} onPress={() => start(quickPractice(subject))} />}
    >
      <ReadinessCard state={state} readiness={readiness} plan={planOf(bank, learner)} />
      <TestDate code={state.code} learner={learner} />
      <Heading>{text.readiness.chart}</Heading>
      {scores.length ? (
        <ScoreChart scores={scores} state={state} />
      ) : (
        <Text tone="secondary">{text.readiness.chartEmpty}</Text>
      )}
      <Text variant="detail">{text.readiness.method}</Text>
      {dialog}
    </Screen>
  );
}

export const ReadinessScreen = withCurrentBank(Readiness);
