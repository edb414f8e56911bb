import { useDeferredValue, useState, type ReactNode } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import signsJson from '../../../content/signs.json';
import { Button } from '../../components/Button';
import { Empty } from '../../components/Empty';
import { Field } from '../../components/Field';
import { Options } from '../../components/Options';
import { Screen, screenStyles } from '../../components/Screen';
import { withCurrentBank, type BankProps } from '../../components/WithBank';
import { useStartSession } from '../../hooks/useStartSession';
import { useLargeText } from '../../hooks/useTextScale';
import type { Sign } from '../../rules/bank/schema';
import { createSearch, MAX_QUERY_LENGTH } from '../../rules/bank/search';
import { QUICK_LENGTH } from '../../rules/study/request';
import * as text from '../../text';
import { flex, size, space } from '../../theme';
import { SignSheet, SignTile } from './SignTile';

const SIGNS = signsJson as Sign[];
const KINDS = ['all' as const, ...new Set(SIGNS.map((sign) => sign.kind))];
const search = createSearch(SIGNS, (sign) => `${sign.name} ${sign.meaning} ${sign.label}`);

function Signs({ bank }: BankProps): ReactNode {
  const [kind, setKind] = useState<(typeof KINDS)[number]>('all');
  const [typed, setTyped] = useState('');
  const [opened, setOpened] = useState<Sign | null>(null);
  const { start, dialog } = useStartSession(bank.state.code);
  const { width } = useWindowDimensions();
  const columns = useLargeText() ? 1 : width > size.column ? 4 : 3;

  const shown = search(useDeferredValue(typed)).filter((sign) => kind === 'all' || sign.kind === kind);
  const keys = new Set<string | null>(shown.map((sign) => sign.key));
  const questionIds = bank.askable.filter((question) => keys.has(question.imageKey)).map(({ id }) => id);
  const count = Math.min(QUICK_LENGTH, questionIds.length);
  const quiz = (
    <Button
      label={count ? text.signs.quiz(count) : text.signs.noQuiz}
      disabled={!count}
      onPress={() => start({ kind: 'signs', questionIds, count })}
    />
  );

  return (
    <Screen title={text.study.signs} scroll={false} footer={quiz}>
      <FlatList
        key={columns}
        data={shown}
        numColumns={columns}
        initialNumToRender={4}
        windowSize={7}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={screenStyles.content}
        renderItem={({ item }) => (
          <View style={[styles.cell, { width: `${100 / columns}%` }]}>
            <SignTile sign={item} onPress={setOpened} />
          </View>
        )}
        ListHeaderComponent={
          <View style={flex.stack}>
            <Field
              inputMode="search"
              autoCapitalize="none"
              maxLength={MAX_QUERY_LENGTH}
              label={text.signs.searchLabel}
              placeholder={text.signs.searchHint}
              value={typed}
              onChangeText={setTyped}
            />
            <Options
              chips
              unlabelled
              label={text.signs.kind}
              options={KINDS}
              value={kind}
              nameOf={(k) => text.signs.kinds[k]}
              onChange={setKind}
            />
          </View>
        }
        ListEmptyComponent={<Empty decor="magnifier" title={text.study.noneTitle} body={text.study.noneBody} />}
      />
      {opened && <SignSheet sign={opened} onClose={() => setOpened(null)} />}
      {dialog}
    </Screen>
  );
}

export const SignsScreen = withCurrentBank(Signs);

const styles = StyleSheet.create({ cell: { paddingHorizontal: space.hair * 2 } });
