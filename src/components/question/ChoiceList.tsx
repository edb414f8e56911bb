import type { ReactNode } from 'react';
import { View } from 'react-native';
import { flex } from '../../theme';
import { ChoiceButton, choiceLook } from './ChoiceButton';

interface Props {
  choices: readonly string[];
  chosen: number | null;
  /** Null until the answer is revealed. */
  correctIndex: number | null;
  locked: boolean;
  onChoose: (index: number) => void;
}

export const ChoiceList = ({ choices, chosen, correctIndex, locked, onChoose }: Props): ReactNode => (
  <View style={flex.list}>
    {choices.map((choice, index) => (
      <ChoiceButton
        key={index}
        testID={`choice-${index}`}
        label={choice}
        look={choiceLook(index, chosen, correctIndex)}
        aria-pressed={index === chosen}
        accessibilityState={{ selected: index === chosen }}
        disabled={locked}
        onPress={() => onChoose(index)}
      />
    ))}
  </View>
);
