import { memo, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { isRoadSign } from '../../rules/bank/bank';
import { clamp } from '../../rules/math';
import { colors, flex, radius, space, surfaces } from '../../theme';
import { Text } from '../Text';
import { Picture } from './Picture';

interface Props {
  text: string;
  imageKey: string | null;
  overline?: string;
  tools?: ReactNode;
}

/** Under this height the card tightens, so that the choices stay in view. */
const SHORT_SCREEN = 640;

export const QuestionCard = memo(function QuestionCard({ text, imageKey, overline, tools }: Props): ReactNode {
  const { height } = useWindowDimensions();
  const sign = isRoadSign(imageKey);
  const size = clamp(height * (sign ? 0.14 : 0.22), sign ? 72 : 116, 240);
  const short = height < SHORT_SCREEN;
  return (
    <View style={[surfaces.outlined, styles.card]}>
      {imageKey && (
        <View style={[flex.centre, styles.stage, (short || !sign) && styles.tightStage]}>
          <Picture imageKey={imageKey} size={size} width={sign ? size * 1.7 : size} />
        </View>
      )}
      {(overline || tools) && (
        <View style={[styles.above, !!tools && styles.withTools]}>
          <Text variant="overline" style={flex.grow}>
            {overline}
          </Text>
          {tools}
        </View>
      )}
      <Text testID="question" role="heading" variant={short ? 'questionSmall' : 'question'}>
        {text}
      </Text>
    </View>
  );
});

const styles = StyleSheet.create({
  card: { padding: space.md - 2, gap: space.xs },
  stage: {
    padding: space.md - 2,
    marginBottom: space.xs,
    borderRadius: radius.answer,
    backgroundColor: colors.tintStrong,
  },
  tightStage: { padding: space.xs },
  above: { flexDirection: 'row', alignItems: 'center' },
  withTools: { marginVertical: -space.sm, marginRight: -space.sm },
});
