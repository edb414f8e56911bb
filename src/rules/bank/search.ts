export const MAX_QUERY_LENGTH = 80;

/** Folds away what people type differently: case, accents, apostrophes, dashes and other punctuation. */
const fold = (text: string): string =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f'’‘`]|,(?=\d{3})/g, '')
    .replace(/(\d|\bu(?=turn))([a-z])/g, '$1 $2')
    .replace(/[\s!-/:-@[-^{-~“”–—]+/g, ' ')
    .trim();

/** A search for the items in which every word of a query starts some word. They are folded once, on first use. */
export function createSearch<T>(items: readonly T[], textOf: (item: T) => string): (query: string) => T[] {
  let index: { item: T; text: string }[] | undefined;
  return (query) => {
    if (!query.trim()) return [...items];
    index ??= items.map((item) => ({ item, text: ` ${fold(textOf(item))}` }));
    const phrase = fold(query.slice(0, MAX_QUERY_LENGTH));
    // "signs" and "buses" should find "sign" and "bus" too.
    const starts = phrase.split(' ').map((word) => ` ${word.length > 3 ? word.replace(/e?s$/, '') : word}`);
    const found = index.filter(({ text }) => starts.every((start) => text.includes(start)));
    // The whole phrase ranks first, and the earlier the better: a name or a question comes before an explanation.
    const rank = ({ text }: { text: string }): number => text.indexOf(` ${phrase}`) + 1 || Number.MAX_SAFE_INTEGER;
    return found.sort((a, b) => rank(a) - rank(b)).map(({ item }) => item);
  };
}
