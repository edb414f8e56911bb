import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Ring } from '../../components/Meters';
import { FadeUp } from '../../components/motion';
import { Notice } from '../../components/Notice';
import { Pill } from '../../components/Pill';
import { Text } from '../../components/Text';
import { STATES } from '../../rules/bank/states';
import { scoreOf, timeSpentMs, verdictOf } from '../../rules/solo/results';
import type { SoloSession } from '../../rules/solo/session';
import { SETTLING_MINUTES } from '../../rules/study/schedule';
import * as text from '../../text';
import { flex, surfaces, verdictTones } from '../../theme';

export function Verdict({ session }: { session: SoloSession }): ReactNode {
  const state = STATES[session.stateCode];
  const { right, outOf, pct } = scoreOf(session);
  const verdict = verdictOf(session);
  return (
    <FadeUp style={flex.stack}>
      <View testID="verdict" style={[surfaces.outlined, flex.centre, flex.tight]}>
        <Text variant="overline" centre>{`${state.name} · ${text.results.kind(session)}`}</Text>
        <Ring pct={pct} size={124} tone={verdictTones[verdict]} />
        <Text role="heading" variant="title" tone={verdictTones[verdict]} centre>
          {text.results.verdict(verdict, outOf)}
        </Text>
        <View style={[flex.wrap, flex.centre]}>
          <Pill label={text.results.right(right, outOf)} />
          {verdict !== 'quit' && <Pill label={text.common.passMark(state)} />}
          <Pill label={text.results.time(timeSpentMs(session))} />
        </View>
      </View>
      {session.failedSigns && (
        <Notice kind="error" message={text.results.failedSigns(state.mock.minSigns ?? 0, state.mock.mix.signs)} />
      )}
      {session.leanedOnWeakSpots && <Notice message={text.results.leaned} />}
      {session.kind === 'review' && <Notice message={text.results.reviewNote(SETTLING_MINUTES)} />}
      {session.kind === 'retry' && <Notice message={text.results.retryNote} />}
    </FadeUp>
  );
}
