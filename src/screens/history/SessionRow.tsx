import dayjs from 'dayjs';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/Button';
import { Press } from '../../components/Press';
import { Text } from '../../components/Text';
import { useLargeText } from '../../hooks/useTextScale';
import { STATES } from '../../rules/bank/states';
import { scoreOf, verdictOf } from '../../rules/solo/results';
import type { SoloSession } from '../../rules/solo/session';
import * as text from '../../text';
import { flex, space, surfaces, verdictTones } from '../../theme';

interface Props {
  session: SoloSession;
  onOpen: () => void;
  onDelete: () => void;
}

export function SessionRow({ session, onOpen, onDelete }: Props): ReactNode {
  const { pct, outOf } = scoreOf(session);
  const verdict = verdictOf(session);
  const date = dayjs(session.startedAt).format(text.history.dateFormat);
  const large = useLargeText();
  return (
    <View testID="history-row" style={[flex.row, surfaces.hairline]}>
      <Press onPress={onOpen} style={[flex.grow, !large && flex.row, styles.summary]}>
        <View style={!large && flex.grow}>
          <Text variant="strong">{`${STATES[session.stateCode].name} · ${text.results.kind(session)}`}</Text>
          <Text variant="detail">{date}</Text>
        </View>
        <View style={!large && styles.score}>
          <Text variant="action">{text.common.percent(pct)}</Text>
          <Text variant="caption" tone={verdictTones[verdict]}>
            {text.results.verdict(verdict, outOf)}
          </Text>
        </View>
      </Press>
      <IconButton bare icon="trash-outline" label={text.history.deleteRow(date)} onPress={onDelete} />
    </View>
  );
}

const styles = StyleSheet.create({ summary: { paddingVertical: space.md - 2 }, score: { alignItems: 'flex-end' } });
