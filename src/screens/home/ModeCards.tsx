import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Decor } from '../../components/Icon';
import { Pair } from '../../components/Pair';
import { LockBadge } from '../../components/Pill';
import { Press, type PressProps } from '../../components/Press';
import { Text } from '../../components/Text';
import { useFocusedSelector } from '../../hooks/useFocusedSelector';
import { useAppSelector } from '../../hooks/useStore';
import type { Feature } from '../../rules/access';
import type { StateCode } from '../../rules/bank/states';
import { answeredCount } from '../../rules/solo/session';
import { selectProgress } from '../../stores/progress';
import { selectActive } from '../../stores/sessions';
import { selectIsLocked } from '../../stores/unlock';
import * as text from '../../text';
import { colors, flex, space, surfaces } from '../../theme';
import type { DecorName } from '../../theme/decor';

interface ModeCardProps extends PressProps {
  decor: DecorName;
  title: string;
  detail: string;
  feature: Feature;
  dark?: boolean;
}

function ModeCard({ decor, title, detail, feature, dark, ...rest }: ModeCardProps): ReactNode {
  const locked = useAppSelector((state) => selectIsLocked(state, feature));
  return (
    <Press style={[surfaces.raised, styles.card, dark && styles.dark]} {...rest}>
      <View style={[styles.top, flex.between]}>
        <Decor name={decor} />
        {locked && <LockBadge />}
      </View>
      <Text variant="strong" tone={dark ? 'onPrimary' : 'text'}>
        {title}
      </Text>
      <Text variant="small" tone={dark ? 'onPrimarySoft' : 'secondary'}>
        {detail}
      </Text>
    </Press>
  );
}

interface SoloCardsProps {
  code: StateCode;
  onSolo: () => void;
  onMock: () => void;
}

export function SoloCards({ code, onSolo, onMock }: SoloCardsProps): ReactNode {
  const mockDetail = useFocusedSelector((state) => {
    const active = selectActive(state, { code, slot: 'mock' });
    if (active) return text.home.mockActive(answeredCount(active), active.items.length);
    const last = selectProgress(state, code)
      .scores.filter((score) => score.mock)
      .at(-1);
    return last ? text.home.mockLast(last.pct) : text.home.mockDetail;
  });
  return (
    <Pair>
      <ModeCard
        testID="home-solo"
        dark
        decor="target"
        feature={code}
        title={text.home.solo}
        detail={text.home.soloDetail}
        onPress={onSolo}
      />
      <ModeCard
        testID="home-mock"
        decor="memo"
        feature={code}
        title={text.home.mock}
        detail={mockDetail}
        onPress={onMock}
      />
    </Pair>
  );
}

export function GameCards(): ReactNode {
  const navigation = useNavigation();
  return (
    <Pair>
      <ModeCard
        testID="home-duel"
        decor="redCar"
        feature="duel"
        title={text.home.duel}
        detail={text.home.duelDetail}
        onPress={() => navigation.navigate('DuelSetup')}
      />
      <ModeCard
        testID="home-live"
        decor="collision"
        feature="host"
        title={text.home.live}
        detail={text.home.liveDetail}
        onPress={() => navigation.navigate('Host')}
      />
    </Pair>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, padding: space.md - 2, gap: space.hair },
  dark: { backgroundColor: colors.primary },
  top: { flexDirection: 'row', marginBottom: space.hair },
});
