import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Pill } from '../../components/Pill';
import { STATES, type StateCode } from '../../rules/bank/states';
import * as text from '../../text';
import { flex } from '../../theme';

export const StatePill = ({ code }: { code: StateCode }): ReactNode => (
  <View style={flex.wrap}>
    <Pill icon="location" label={text.live.questionsOf(STATES[code].name)} />
  </View>
);
