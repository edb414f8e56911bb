import { useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ReactNode } from 'react';
import { FlatList, View } from 'react-native';
import { Button } from '../../components/Button';
import { Pair } from '../../components/Pair';
import { ReviewCard } from '../../components/question/ReviewCard';
import { Screen, screenStyles } from '../../components/Screen';
import { MockSheet } from '../../components/setup/MockSheet';
import { SoloSheet } from '../../components/setup/SoloSheet';
import { Heading, Text } from '../../components/Text';
import { useStartSession } from '../../hooks/useStartSession';
import { useLargeText } from '../../hooks/useTextScale';
import { useWhenUnlocked } from '../../hooks/useWhenUnlocked';
import { goHome } from '../../navigation/routes';
import type { Bank } from '../../rules/bank/bank';
import { outcomesOf } from '../../rules/solo/results';
import type { SoloSession } from '../../rules/solo/session';
import { quickPractice, retryOf } from '../../rules/study/request';
import * as text from '../../text';
import { flex } from '../../theme';
import { SubjectScores } from './SubjectScores';
import { Verdict } from './Verdict';

export function Breakdown({ bank, session }: { bank: Bank; session: SoloSession }): ReactNode {
  const navigation = useNavigation();
  const whenUnlocked = useWhenUnlocked();
  const { start, dialog } = useStartSession(session.stateCode);
  const [settingUp, setSettingUp] = useState(false);
  const [showRight, setShowRight] = useState(false);
  const large = useLargeText();
  const outcomes = useMemo(() => outcomesOf(session, bank), [session, bank]);
  const missed = outcomes.filter(({ correct }) => !correct);
  const right = outcomes.filter(({ correct }) => correct);
  const SetupSheet = session.kind === 'mock' ? MockSheet : SoloSheet;
  const fromHistory = navigation.getState()?.routes.at(-2)?.name === 'History';

  const actions = (
    <>
      {missed.length > 0 && (
        <Button label={text.results.retry} onPress={() => start(retryOf(missed.map(({ question }) => question.id)))} />
      )}
      <Pair>
        <Button
          kind={missed.length ? 'secondary' : 'primary'}
          label={text.results.newSession}
          onPress={() => whenUnlocked(session.stateCode, () => setSettingUp(true))}
          style={flex.stretch}
        />
        <Button kind="secondary" label={text.common.home} onPress={() => goHome(navigation)} style={flex.stretch} />
      </Pair>
    </>
  );

  // Large text would leave no room above pinned actions, so there they scroll with the page.
  return (
    <Screen title={fromHistory ? text.results.title : undefined} scroll={false} footer={!large && actions}>
      <FlatList
        tabIndex={0}
        initialNumToRender={4}
        contentContainerStyle={screenStyles.content}
        data={showRight ? [...missed, ...right] : missed}
        keyExtractor={({ question }) => question.id}
        renderItem={({ item }) => <ReviewCard question={item.question} chosenIndex={item.chosenIndex} />}
        ListHeaderComponent={
          <View style={flex.loose}>
            <Verdict session={session} />
            {large && actions}
            <SubjectScores outcomes={outcomes} onStudy={(subject) => start(quickPractice(subject))} />
            {missed.length ? (
              <Heading>{text.results.toReview(missed.length)}</Heading>
            ) : (
              session.status === 'completed' && <Text centre>{text.results.perfect}</Text>
            )}
          </View>
        }
        ListFooterComponent={
          right.length > 0 && !showRight ? (
            <Button kind="quiet" label={text.results.showRight(right.length)} onPress={() => setShowRight(true)} />
          ) : null
        }
      />
      {settingUp && <SetupSheet bank={bank} onClose={() => setSettingUp(false)} />}
      {dialog}
    </Screen>
  );
}
