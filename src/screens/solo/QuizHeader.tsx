import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/Button';
import { Bar } from '../../components/Meters';
import { Text } from '../../components/Text';
import { useLargeText } from '../../hooks/useTextScale';
import type { SoloSession } from '../../rules/solo/session';
import * as text from '../../text';
import { flex, space } from '../../theme';

interface Props {
  session: SoloSession;
  onQuit: () => void;
  /** The running score, or the mock's overview. */
  children: ReactNode;
}

export function QuizHeader({ session: { position, items }, onQuit, children }: Props): ReactNode {
  const side = !useLargeText() && flex.fill;
  return (
    <>
      <View style={[flex.wrap, flex.between]}>
        <View style={side}>
          <IconButton icon="close" label={text.quiz.quit} onPress={onQuit} />
        </View>
        <Text testID="progress" variant="action">
          {text.common.outOf(position + 1, items.length)}
        </Text>
        <View style={[side, styles.end]}>{children}</View>
      </View>
      <Bar share={(position + 1) / items.length} />
    </>
  );
}

const styles = StyleSheet.create({ end: { alignItems: 'flex-end', marginLeft: -space.xs } });
