import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gradient } from '../../components/Gradient';
import { Decor, Icon } from '../../components/Icon';
import { Press } from '../../components/Press';
import { Text } from '../../components/Text';
import { useFocusedSelector } from '../../hooks/useFocusedSelector';
import { useLargeText } from '../../hooks/useTextScale';
import { showQuiz } from '../../navigation/routes';
import type { State } from '../../rules/bank/states';
import { scoreOf } from '../../rules/solo/results';
import { answeredCount, type SoloSession } from '../../rules/solo/session';
import { QUICK_LENGTH } from '../../rules/study/request';
import { placeOf, selectActive } from '../../stores/sessions';
import * as text from '../../text';
import { colors, flex, radius, space, surfaces } from '../../theme';

interface Props {
  state: State;
  returning: boolean;
  onStart: () => void;
}

function wording(active: SoloSession | null, { state, returning }: Props): [string, string] {
  const { home } = text;
  if (!active)
    return [home.start, returning ? home.returnDetail(QUICK_LENGTH) : home.firstDetail(QUICK_LENGTH, state.free)];
  if (active.kind === 'mock')
    return [home.resumeMock, home.resumeMockDetail(answeredCount(active), active.items.length)];
  return [home.resume, home.resumeDetail(active.position + 1, active.items.length, scoreOf(active).right)];
}

/** Start, or Resume while a session is unfinished. */
export function PrimaryAction(props: Props): ReactNode {
  const navigation = useNavigation();
  const large = useLargeText();
  const { code } = props.state;
  const active = useFocusedSelector(
    (s) => selectActive(s, { code, slot: 'practice' }) ?? selectActive(s, { code, slot: 'mock' }),
  );
  const [title, detail] = wording(active, props);
  return (
    <Press
      testID="home-primary"
      onPress={() => (active ? showQuiz(navigation, placeOf(active)) : props.onStart())}
      style={[flex.row, surfaces.lifted, styles.card]}
    >
      <Gradient borderRadius={radius.action} />
      {!large && <Decor name={active?.kind === 'mock' ? 'memo' : 'books'} size={40} />}
      <View style={flex.grow}>
        <Text variant="action" tone="onPrimary">
          {title}
        </Text>
        <Text variant="detail" tone="onPrimarySoft">
          {detail}
        </Text>
      </View>
      <View style={[flex.centre, styles.arrow]}>
        <Icon name="arrow-forward" />
      </View>
    </Press>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.md, borderRadius: radius.action },
  arrow: { width: 38, height: 38, borderRadius: radius.pill, backgroundColor: colors.accent },
});
