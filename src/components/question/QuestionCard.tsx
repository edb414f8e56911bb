import { memo, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useShortScreen } from '../../hooks/useShortScreen';
import { useLargeText } from '../../hooks/useTextScale';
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

function Stage({ imageKey, tight }: { imageKey: string; tight: boolean }): ReactNode {
  const { height } = useWindowDimensions();
  const sign = isRoadSign(imageKey);
  const size = clamp(height * (sign ? 0.14 : tight ? 0.185 : 0.22), 72, 240);
  return (
    <View style={[flex.centre, styles.stage, (tight || !sign) && styles.tightStage]}>
      <Picture imageKey={imageKey} size={size} width={sign ? size * 1.5 : size} />
    </View>
  );
}

export const QuestionCard = memo(function QuestionCard({ text, imageKey, overline, tools }: Props): ReactNode {
  const short = useShortScreen();
  const large = useLargeText();
  const caption = (overline || tools) && (
    <>
      <Text variant="overline" style={flex.stretch}>
        {overline}
      </Text>
      <View style={styles.tools}>{tools}</View>
    </>
  );
  // On a short screen the caption sits beside the picture, which saves a row.
  const beside = short && !large && !!imageKey && !!caption;
  return (
    <View style={[surfaces.outlined, styles.card, short && styles.tightCard]}>
      <View style={beside ? styles.beside : flex.stack}>
        {imageKey && <Stage imageKey={imageKey} tight={short} />}
        {caption && <View style={beside ? styles.captionColumn : styles.captionRow}>{caption}</View>}
      </View>
      <Text testID="question" role="heading" variant={short ? 'questionSmall' : 'question'}>
        {text}
      </Text>
    </View>
  );
});

const styles = StyleSheet.create({
  card: { padding: space.md - 2, gap: space.xs },
  tightCard: { padding: space.sm + 2 },
  stage: { padding: space.md - 2, borderRadius: radius.answer, backgroundColor: colors.tintStrong },
  tightStage: { padding: space.xs },
  beside: { flexDirection: 'row', gap: space.sm },
  captionRow: { flexDirection: 'row', alignItems: 'center' },
  captionColumn: { flex: 1, paddingTop: space.xs },
  tools: { flexDirection: 'row', justifyContent: 'flex-end', marginVertical: -space.sm, marginRight: -space.sm },
});
