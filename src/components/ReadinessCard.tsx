import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useLargeText } from '../hooks/useTextScale';
import type { State } from '../rules/bank/states';
import type { Plan } from '../rules/study/plan';
import type { Readiness } from '../rules/study/readiness';
import * as text from '../text';
import { flex, surfaces } from '../theme';
import { Icon } from './Icon';
import { Bar, Ring } from './Meters';
import { Press } from './Press';
import { Text } from './Text';

function Estimate({
  state,
  readiness,
}: {
  state: State;
  readiness: Exclude<Readiness, { stage: 'unknown' }>;
}): ReactNode {
  const { stage, expectedPct, bestGain } = readiness;
  const gain = text.readiness.gain(text.subjects[bestGain]);
  const advice = { far: gain, close: `${gain} ${text.readiness.tryMock}`, ready: text.readiness.readyAdvice }[stage];
  const large = useLargeText();
  return (
    <View style={large ? flex.stack : flex.row}>
      <Ring pct={expectedPct} size={66} tone={stage === 'ready' ? 'right' : 'primary'} />
      <View style={!large && flex.grow}>
        <Text variant="strong">{text.readiness.stages[stage]}</Text>
        <Text variant="detail">{`${text.readiness.expect(expectedPct, state)} ${advice}`}</Text>
      </View>
    </View>
  );
}

const Countdown = ({ plan: { daysLeft, done, goal } }: { plan: Plan }): ReactNode => (
  <View style={flex.tight}>
    <View style={[flex.wrap, flex.between]}>
      <View style={flex.wrap}>
        <Icon name="calendar-outline" size={16} />
        <Text variant="strong">{text.readiness.countdown(daysLeft)}</Text>
      </View>
      <Text variant="detail">{daysLeft < 0 ? text.readiness.pastDate : text.readiness.goal(done, goal)}</Text>
    </View>
    {daysLeft >= 0 && <Bar share={done / goal} tone={done >= goal ? 'right' : 'accentBar'} />}
  </View>
);

interface Props {
  state: State;
  readiness: Readiness;
  plan: Plan | null;
  onPress?: () => void;
}

export function ReadinessCard({ state, readiness, plan, onPress }: Props): ReactNode {
  const Frame = onPress ? Press : View;
  return (
    <Frame testID="readiness" style={[surfaces.inset, flex.stack]} {...(onPress && { onPress })}>
      {readiness.stage === 'unknown' ? (
        <View>
          <Text variant="strong">{text.readiness.unknownTitle}</Text>
          <Text variant="detail">{text.readiness.unknownBody(readiness.answersNeeded)}</Text>
        </View>
      ) : (
        <Estimate state={state} readiness={readiness} />
      )}
      {plan && <Countdown plan={plan} />}
    </Frame>
  );
}
