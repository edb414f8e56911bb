import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Press } from '../../components/Press';
import { Picture } from '../../components/question/Picture';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import type { Sign } from '../../rules/bank/schema';
import { colors, flex, radius, space } from '../../theme';

export const SignTile = memo(function SignTile({
  sign,
  onPress,
}: {
  sign: Sign;
  onPress: (sign: Sign) => void;
}): ReactNode {
  return (
    <Press testID="sign" aria-label={sign.name} onPress={() => onPress(sign)} style={flex.tight}>
      <View style={[flex.centre, styles.stage]}>
        <Picture imageKey={sign.key} size={68} />
      </View>
      <Text variant="caption" centre>
        {sign.name}
      </Text>
    </Press>
  );
});

export const SignSheet = ({ sign, onClose }: { sign: Sign; onClose: () => void }): ReactNode => (
  <Sheet title={sign.name} onClose={onClose}>
    <View style={[flex.centre, styles.stage]}>
      <Picture imageKey={sign.key} size={170} width={240} />
    </View>
    <Text>{sign.meaning}</Text>
  </Sheet>
);

const styles = StyleSheet.create({
  stage: { paddingVertical: space.md - 2, borderRadius: radius.answer, backgroundColor: colors.tintStrong },
});
