import { shuffled, type Random } from '../random';
import type { Question } from './schema';

/** `order[position]` is the index, in the bank, of the choice shown at that position. */
export type ChoiceOrder = readonly number[];

export const shuffleChoices = (question: Question, random: Random): number[] =>
  shuffled([...question.choices.keys()], random);

/** The question as it is shown, with its key remapped to match. */
export const inOrder = (question: Question, order: ChoiceOrder): Question => ({
  ...question,
  choices: order.map((index) => question.choices[index]!),
  correctIndex: order.indexOf(question.correctIndex),
});
