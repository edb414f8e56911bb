import type { ReactElement, ReactNode } from 'react';
import { FlatList } from 'react-native';
import { ReviewCard } from '../../components/question/ReviewCard';
import { screenStyles } from '../../components/Screen';
import type { Question } from '../../rules/bank/schema';

interface Props {
  questions: Question[];
  header?: ReactElement;
  empty: ReactElement;
}

export const QuestionList = ({ questions, header, empty }: Props): ReactNode => (
  <FlatList
    tabIndex={0}
    data={questions}
    keyExtractor={({ id }) => id}
    renderItem={({ item }) => <ReviewCard question={item} />}
    initialNumToRender={6}
    windowSize={5}
    keyboardShouldPersistTaps="handled"
    keyboardDismissMode="on-drag"
    contentContainerStyle={screenStyles.content}
    ListHeaderComponent={header}
    ListEmptyComponent={empty}
  />
);
