import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Question } from '../../rules/bank/schema';
import * as text from '../../text';
import { flex } from '../../theme';
import { Icon } from '../Icon';
import { Text } from '../Text';

/** Why the key is right, and where the handbook says so. */
export const Explanation = ({ question }: { question: Question }): ReactNode => (
  <>
    <Text>{question.explanation}</Text>
    <View style={flex.row}>
      <Icon name="book-outline" tone="secondary" size={14} />
      <Text variant="detail">{text.question.source(question.source)}</Text>
    </View>
  </>
);
