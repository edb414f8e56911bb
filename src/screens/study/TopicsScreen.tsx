import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Bar } from '../../components/Meters';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { withCurrentBank, type BankProps } from '../../components/WithBank';
import { useLearner } from '../../hooks/useLearner';
import { useStartSession } from '../../hooks/useStartSession';
import { masteryOf } from '../../rules/study/mastery';
import { quickPractice } from '../../rules/study/request';
import * as text from '../../text';

function Topics({ bank }: BankProps): ReactNode {
  const learner = useLearner(bank.state.code);
  const topics = useMemo(() => masteryOf(bank, learner), [bank, learner]);
  const { start, dialog } = useStartSession(bank.state.code);
  return (
    <Screen title={text.study.topics}>
      <Text variant="detail">{text.study.topicsHint}</Text>
      <View>
        {topics.map(({ subject, seen, mastered, total }) => (
          <Row
            testID="topic"
            key={subject}
            title={text.subjects[subject]}
            detail={text.study.mastery(seen, mastered, total)}
            onPress={() => start(quickPractice(subject))}
          >
            <Bar share={mastered / total} behind={seen / total} />
          </Row>
        ))}
      </View>
      {dialog}
    </Screen>
  );
}

export const TopicsScreen = withCurrentBank(Topics);
