import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Bar } from '../../components/Meters';
import { Row } from '../../components/Row';
import { Heading, Text } from '../../components/Text';
import type { Subject } from '../../rules/bank/topics';
import { scoresBySubject, type Outcome } from '../../rules/solo/results';
import * as text from '../../text';
import { flex } from '../../theme';

interface Props {
  outcomes: Outcome[];
  onStudy: (subject: Subject) => void;
}

export function SubjectScores({ outcomes, onStudy }: Props): ReactNode {
  const scores = scoresBySubject(outcomes);
  const weakest = scores.find(({ right, outOf }) => right < outOf);
  return (
    <>
      {weakest && (
        <Row
          decor="target"
          title={text.results.studyNext(text.subjects[weakest.subject])}
          detail={text.results.studyNextDetail(weakest.outOf - weakest.right)}
          onPress={() => onStudy(weakest.subject)}
        />
      )}
      <View style={flex.stack}>
        <Heading>{text.results.byTopic}</Heading>
        {scores.map(({ subject, right, outOf }) => (
          <View key={subject} testID="topic-score" style={flex.tight}>
            <View style={[flex.wrap, flex.between]}>
              <Text variant="strong">{text.subjects[subject]}</Text>
              <Text variant="detail">{text.common.outOf(right, outOf)}</Text>
            </View>
            <Bar share={right / outOf} tone={right === outOf ? 'primary' : 'accentBar'} />
          </View>
        ))}
      </View>
    </>
  );
}
