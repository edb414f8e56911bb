import { useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Empty } from '../../components/Empty';
import { Field } from '../../components/Field';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { withCurrentBank, type BankProps } from '../../components/WithBank';
import { createSearch, MAX_QUERY_LENGTH } from '../../rules/bank/search';
import * as text from '../../text';
import { flex } from '../../theme';
import { QuestionList } from './QuestionList';

function Search({ bank }: BankProps): ReactNode {
  const [typed, setTyped] = useState('');
  const query = useDeferredValue(typed.trim());
  // Wrong choices are left out: finding a question by a wrong fact would mislead.
  const search = useMemo(
    () => createSearch(bank.askable, (q) => `${q.text} ${q.choices[q.correctIndex]} ${q.explanation} ${q.id}`),
    [bank],
  );
  const found = useMemo(() => (query ? search(query) : []), [search, query]);
  const { study } = text;
  return (
    <Screen title={study.search} scroll={false}>
      <QuestionList
        questions={found}
        header={
          <View style={flex.stack}>
            <Field
              autoFocus
              inputMode="search"
              autoCapitalize="none"
              maxLength={MAX_QUERY_LENGTH}
              label={study.searchLabel}
              placeholder={study.searchHint}
              value={typed}
              onChangeText={setTyped}
            />
            <Text role="status" variant="detail">
              {found.length ? study.found(found.length) : ''}
            </Text>
          </View>
        }
        empty={
          <Empty
            decor="magnifier"
            title={query ? study.noneTitle : study.searchStartTitle}
            body={query && study.noneBody}
          />
        }
      />
    </Screen>
  );
}

export const SearchScreen = withCurrentBank(Search);
