import { describe, expect, test } from '@jest/globals';
import * as fc from 'fast-check';
import { unusedCode } from './live/codes';
import { nameKey, nameProblem, normalizeCode, normalizeName } from './names';
import { seeded } from './random';

describe('names', () => {
  test.each([
    ['  Ana \t\n Lu ', 'Ana Lu'],
    ['\u202eAna\u200b', 'Ana'],
    ['Jose\u0301', 'José'],
    ['<b>Al</b>', '<b>Al</b>'],
    [`x${'\u0301'.repeat(40)}`, `x${'\u0301'.repeat(4)}`],
  ])('%j becomes %j', (typed, name) => expect(normalizeName(typed)).toBe(name));

  test.each(['', '   ', '\u200b\u200d', '\u3164', '\u0301', '\ud800'])('%j is empty', (typed) => {
    expect(nameProblem(typed)).toBe('empty');
  });

  test.each(['a', '李', 'é', 'कि', '👍🏽', '🇺🇸', '👨‍👩‍👧‍👦'])('16 of %s fit, and 17 do not', (character) => {
    expect(nameProblem(character.repeat(16))).toBeNull();
    expect(nameProblem(character.repeat(17))).toBe('tooLong');
  });

  test.each([
    ['ana', 'ANA'],
    ['Straße', 'STRASSE'],
    ['Ａｎａ', 'Ana'],
    ['A\u200dna', 'Ana'],
  ])('%s and %s are the same name', (a, b) => expect(nameKey(a)).toBe(nameKey(b)));

  test('a name that a form normalised is unchanged by the server', () => {
    const unit = fc.oneof(
      fc.string({ unit: 'binary', maxLength: 1 }),
      fc.constantFrom(' ', 'e', '\u0301', '\u200d', '\u200b'),
    );
    fc.assert(
      fc.property(fc.string({ unit }), (typed) => {
        expect(normalizeName(normalizeName(typed))).toBe(normalizeName(typed));
      }),
      { numRuns: 1000 },
    );
  });
});

describe('codes', () => {
  test.each(['abc234', ' ABC 234 ', 'abc-234', 'ABC–234'])('%j is accepted', (typed) => {
    expect(normalizeCode(typed)).toBe('ABC234');
  });

  test('no code holds a character that is easily misread', () => {
    const codes = Array.from({ length: 500 }, (_, seed) => unusedCode(new Set(), seeded(seed)));
    expect(codes.join('')).not.toMatch(/[0O1IL]/);
  });

  test('a new code is valid, and never one that is in use', () => {
    const first = unusedCode(new Set(), seeded(1));
    expect(first).toMatch(/^[A-Z2-9]{6}$/);
    expect(unusedCode(new Set([first]), seeded(1))).not.toBe(first);
  });
});
