import { useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ReactNode } from 'react';
import { Button } from '../../components/Button';
import { FadeUp } from '../../components/motion';
import { ReadinessCard } from '../../components/ReadinessCard';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { SoloSheet } from '../../components/setup/SoloSheet';
import { MockSheet } from '../../components/setup/MockSheet';
import { Heading } from '../../components/Text';
import { withCurrentBank, type BankProps } from '../../components/WithBank';
import { useLearner } from '../../hooks/useLearner';
import { useStartSession } from '../../hooks/useStartSession';
import { planOf } from '../../rules/study/plan';
import { readinessOf } from '../../rules/study/readiness';
import { quickPractice } from '../../rules/study/request';
import * as text from '../../text';
import { flex } from '../../theme';
import { HomeHeader } from './HomeHeader';
import { GameCards, SoloCards } from './ModeCards';
import { PrimaryAction } from './PrimaryAction';
import { RejoinRow } from './RejoinRow';
import { ReviewRow } from './ReviewRow';

function Home({ bank }: BankProps): ReactNode {
  const navigation = useNavigation();
  const { state } = bank;
  const learner = useLearner(state.code);
  const readiness = useMemo(() => readinessOf(bank, learner), [bank, learner]);
  const plan = useMemo(() => planOf(bank, learner), [bank, learner]);
  const { start, dialog } = useStartSession(state.code);
  const [sheet, setSheet] = useState<'solo' | 'mock' | null>(null);
  const returning = Object.keys(learner.cards).length > 0;

  return (
    <Screen>
      <HomeHeader state={state} returning={returning} />
      <RejoinRow />
      <PrimaryAction state={state} returning={returning} onStart={() => start(quickPractice())} />
      {(readiness.stage !== 'unknown' || plan) && (
        <ReadinessCard
          state={state}
          readiness={readiness}
          plan={plan}
          onPress={() => navigation.navigate('Readiness')}
        />
      )}
      <FadeUp order={1}>
        <SoloCards code={state.code} onSolo={() => setSheet('solo')} onMock={() => setSheet('mock')} />
      </FadeUp>
      <ReviewRow bank={bank} learner={learner} onPress={() => start({ kind: 'review' })} />
      <FadeUp order={2}>
        <Row
          decor="stop"
          title={text.home.study}
          detail={text.home.studyDetail}
          onPress={() => navigation.navigate('Study')}
        />
      </FadeUp>
      <FadeUp order={3} style={flex.stack}>
        <Heading>{text.home.together}</Heading>
        <GameCards />
        <Button kind="quiet" icon="enter-outline" label={text.home.join} onPress={() => navigation.navigate('Join')} />
      </FadeUp>
      {sheet === 'solo' && <SoloSheet bank={bank} onClose={() => setSheet(null)} />}
      {sheet === 'mock' && <MockSheet bank={bank} onClose={() => setSheet(null)} />}
      {dialog}
    </Screen>
  );
}

export const HomeScreen = withCurrentBank(Home);
