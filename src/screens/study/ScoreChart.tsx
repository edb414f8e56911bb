import dayjs from 'dayjs';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, Line, Polyline, Svg } from '../../components/svg';
import { Text } from '../../components/Text';
import type { State } from '../../rules/bank/states';
import type { PastScore } from '../../rules/study/progress';
import * as text from '../../text';
import { colors, flex, radius, surfaces } from '../../theme';

const HEIGHT = 130;
const MARGIN = 8;

const Key = ({ mark, label }: { mark: keyof typeof styles; label: string }): ReactNode => (
  <View style={flex.wrap}>
    <View style={styles[mark]} />
    <Text variant="small">{label}</Text>
  </View>
);

export function ScoreChart({ scores, state }: { scores: PastScore[]; state: State }): ReactNode {
  const [width, setWidth] = useState(0);
  const y = (pct: number): number => MARGIN + ((HEIGHT - 2 * MARGIN) * (100 - pct)) / 100;
  const x = (index: number): number =>
    scores.length > 1 ? MARGIN + ((width - 2 * MARGIN) * index) / (scores.length - 1) : width / 2;
  const dayOf = (score: PastScore): string => dayjs(score.at).format(text.readiness.chartDate);
  const markY = y(state.passMarkPct);

  return (
    <View style={[surfaces.inset, flex.tight]}>
      <View
        accessible
        role="img"
        aria-label={text.readiness.chartLabel(scores.map(({ pct }) => pct))}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        <Svg width={width} height={HEIGHT}>
          <Line x1={0} x2={width} y1={y(0)} y2={y(0)} stroke={colors.border} />
          <Line x1={0} x2={width} y1={markY} y2={markY} stroke={colors.right} strokeWidth={1.5} strokeDasharray="5 4" />
          <Polyline
            points={scores.map(({ pct }, index) => `${x(index)},${y(pct)}`).join(' ')}
            fill="none"
            stroke={colors.control}
            strokeWidth={1.5}
          />
          {scores.map(({ pct, mock }, index) => (
            <Circle
              key={index}
              cx={x(index)}
              cy={y(pct)}
              r={mock ? 6 : 3}
              fill={mock ? colors.accent : colors.primary}
              stroke={colors.primary}
            />
          ))}
        </Svg>
      </View>
      <View style={[flex.wrap, flex.between]}>
        <Text variant="small">{dayOf(scores[0]!)}</Text>
        <Text variant="small">{`${dayOf(scores.at(-1)!)} · ${text.common.percent(scores.at(-1)!.pct)}`}</Text>
      </View>
      <View style={[flex.wrap, flex.between]}>
        <Key mark="practice" label={text.readiness.chartPractice} />
        <Key mark="mock" label={text.readiness.chartMock} />
        <Key mark="pass" label={text.common.passMark(state)} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  practice: { width: 7, height: 7, borderRadius: radius.pill, backgroundColor: colors.primary },
  mock: {
    width: 12,
    height: 12,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.primary,
    backgroundColor: colors.accent,
  },
  pass: { width: 14, height: 2, backgroundColor: colors.right },
});
