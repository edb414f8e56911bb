import type { ReactNode } from 'react';
import { View } from 'react-native';
import { QUESTION_COUNTS } from '../../../assets/generated/facts';
import { Icon } from '../../components/Icon';
import { LockBadge, Pill } from '../../components/Pill';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { useWhenUnlocked } from '../../hooks/useWhenUnlocked';
import { goHome, type ScreenProps } from '../../navigation/routes';
import { STATES, type State } from '../../rules/bank/states';
import { changeSettings, selectStateCode } from '../../stores/settings';
import { selectIsLocked } from '../../stores/unlock';
import * as text from '../../text';
import { flex } from '../../theme';

function StateRow({ state, onPress }: { state: State; onPress: () => void }): ReactNode {
  const current = useAppSelector(selectStateCode) === state.code;
  const locked = useAppSelector((s) => selectIsLocked(s, state.code));
  return (
    <Row
      testID={`state-${state.code}`}
      aria-current={current}
      title={state.name}
      detail={text.states.detail(QUESTION_COUNTS[state.code], text.common.passMark(state))}
      onPress={onPress}
      trailing={
        <View style={flex.row}>
          {state.free && <Pill label={text.common.free} />}
          {locked ? <LockBadge /> : <Icon name={current ? 'checkmark-circle' : undefined} size={26} />}
        </View>
      }
    />
  );
}

export function StatesScreen({ navigation }: ScreenProps<'States'>): ReactNode {
  const dispatch = useAppDispatch();
  const whenUnlocked = useWhenUnlocked();
  const choose = ({ code }: State): void =>
    whenUnlocked(code, () => {
      dispatch(changeSettings({ currentState: code }));
      goHome(navigation);
    });
  return (
    <Screen title={text.states.title}>
      <View>
        {Object.values(STATES).map((state) => (
          <StateRow key={state.code} state={state} onPress={() => choose(state)} />
        ))}
      </View>
      <Text variant="detail">{text.states.note}</Text>
    </Screen>
  );
}
