import { createHash } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import type { Question } from '../../src/rules/bank/schema';
import RELEASED from './released.json';

// A stored answer is a question's id and the index of a choice, so neither may change once a release has them.

const fingerprint = ({ choices, correctIndex }: Question): string =>
  createHash('sha1')
    .update(JSON.stringify([choices, correctIndex]))
    .digest('hex')
    .slice(0, 6);

const fingerprints = (questions: readonly Question[]): Record<string, string> =>
  Object.fromEntries(questions.map((question) => [question.id, fingerprint(question)]));

/** Released ids that are gone, or whose choices or key are no longer what was released. */
export function brokenIds(questions: readonly Question[]): string[] {
  const now = fingerprints(questions);
  return Object.entries(RELEASED).flatMap(([id, released]) => (now[id] === released ? [] : [id]));
}

export const markReleased = (questions: readonly Question[]): void =>
  writeFileSync(
    'tools/bank/released.json',
    `${JSON.stringify({ ...fingerprints(questions), ...RELEASED }, null, 2)}\n`,
  );
