import { CODE_ALPHABET, CODE_LENGTH } from '../names';
import type { Random } from '../random';

export function unusedCode(taken: { has(code: string): boolean }, random: Random): string {
  const character = (): string => CODE_ALPHABET.charAt(Math.floor(random() * CODE_ALPHABET.length));
  let code: string;
  do code = Array.from({ length: CODE_LENGTH }, character).join('');
  while (taken.has(code));
  return code;
}
