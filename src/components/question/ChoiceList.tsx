import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useShortScreen } from '../../hooks/useShortScreen';
import { flex, size, space } from '../../theme';
import { ChoiceButton, choiceLook } from './ChoiceButton';

interface Props {
  choices: readonly string[];
  chosen: number | null;
  /** Null until the answer is revealed. */
  correctIndex: number | null;
  locked: boolean;
  onChoose: (index: number) => void;
}

export function ChoiceList({ choices, chosen, correctIndex, locked, onChoose }: Props): ReactNode {
  const short = useShortScreen();
  return (
    <View style={short ? flex.tight : flex.list}>
      {choices.map((choice, index) => (
        <ChoiceButton
          key={index}
          testID={`choice-${index}`}
          label={choice}
          look={choiceLook(index, chosen, correctIndex)}
          aria-pressed={index === chosen}
          accessibilityState={{ selected: index === chosen }}
          disabled={locked}
          onLift
          style={short && styles.short}
          onPress={() => onChoose(index)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ short: { minHeight: size.target, paddingVertical: space.hair } });
