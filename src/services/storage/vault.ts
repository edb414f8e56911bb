import * as v from 'valibot';

const FORMAT_VERSION = 1;
const RETRY_MS = 3000;
const ASIDE = 'damaged:';

/** The part of AsyncStorage that the vault uses. */
export interface Backend {
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiSet(pairs: [string, string][]): Promise<void>;
  multiRemove(keys: string[]): Promise<void>;
}

export interface Codec<T> {
  encode(value: T): unknown;
  /** Throws on data that breaks the schema. */
  decode(data: unknown, key: string): T;
  /** Joins what another tab has stored with what this one is about to store. */
  merge?(stored: T, mine: T): T;
}

export interface Shelf<T> {
  key: string;
  codec: Codec<T>;
}

export type VaultEvent = { type: 'saved' | 'newer' } | { type: 'failed' | 'damaged'; error: unknown };

type Stored<T> =
  { is: 'absent' | 'newer' } | { is: 'damaged'; raw: string; error: unknown } | { is: 'sound'; value: T };

/** A `value` of null removes the record. `replaces` is set when a removal is still owed before the write. */
interface Change {
  codec: Codec<unknown>;
  value: unknown;
  replaces: boolean;
}

const Envelope = v.looseTuple([v.pipe(v.number(), v.integer(), v.minValue(1))]);

function open<T>({ key, codec }: Shelf<T>, raw: string | null): Stored<T> {
  if (raw === null) return { is: 'absent' };
  try {
    const [version, data] = v.parse(Envelope, JSON.parse(raw));
    return version > FORMAT_VERSION ? { is: 'newer' } : { is: 'sound', value: codec.decode(data, key) };
  } catch (error) {
    return { is: 'damaged', raw, error };
  }
}

export const seal = <T>(codec: Codec<T>, value: T): string => JSON.stringify([FORMAT_VERSION, codec.encode(value)]);

export type Vault = ReturnType<typeof createVault>;

/**
 * Versioned records over a key-value store. Changes are written in order and stay queued until they are safe, a
 * damaged record is moved aside before anything takes its place, and a newer version's record is never touched.
 */
export function createVault(backend: Backend, notify: (event: VaultEvent) => void) {
  const queued = new Map<string, Change>();
  /** What this vault last wrote with no merge. While a record still reads so, it has nothing new to merge. */
  const written = new Map<string, string>();
  /** Records that could not be read. The app is using a default in their place, which must not overwrite them. */
  const unread = new Set<string>();
  let flushing: Promise<void> | null = null;
  let retry: ReturnType<typeof setTimeout> | undefined;

  async function apply(changes: Map<string, Change>): Promise<void> {
    const removals: string[] = [];
    const writes: [string, string][] = [];
    for (const [key, raw] of await backend.multiGet([...changes.keys()])) {
      const { codec, value, replaces } = changes.get(key)!;
      const stored: Stored<unknown> = raw === written.get(key) ? { is: 'absent' } : open({ key, codec }, raw);
      written.delete(key);
      if (stored.is === 'newer') {
        notify({ type: 'newer' });
        continue;
      }
      if (stored.is === 'damaged') {
        await backend.multiSet([[`${ASIDE}${Date.now()}:${key}`, stored.raw]]);
        await backend.multiRemove([key]);
        notify({ type: 'damaged', error: stored.error });
      }
      if (value === null) removals.push(key);
      else if (stored.is === 'sound' && !codec.merge && unread.has(key)) continue;
      else if (stored.is === 'sound' && codec.merge && !replaces)
        writes.push([key, seal(codec, codec.merge(stored.value, value))]);
      else writes.push([key, written.set(key, seal(codec, value)).get(key)!]);
    }
    // Removals go first, as they may free the room that the writes need.
    if (removals.length) await backend.multiRemove(removals);
    if (writes.length) await backend.multiSet(writes);
  }

  async function drain(): Promise<void> {
    clearTimeout(retry);
    // Lets the changes of one tap gather into one transaction.
    await Promise.resolve();
    try {
      while (queued.size) {
        const changes = new Map(queued);
        await apply(changes);
        for (const [key, change] of changes) if (queued.get(key) === change) queued.delete(key);
      }
      notify({ type: 'saved' });
    } catch (error) {
      notify({ type: 'failed', error });
      retry = setTimeout(flush, RETRY_MS);
    }
    flushing = null;
  }

  /** Settles once the queue has been tried. A failure is reported to `notify`, not thrown. */
  const flush = (): Promise<void> => (flushing ??= drain());

  function write<T>({ key, codec }: Shelf<T>, value: T | null): void {
    const owed = queued.get(key);
    queued.set(key, { codec: codec as Codec<unknown>, value, replaces: owed?.value === null || !!owed?.replaces });
    void flush();
  }

  async function rawsOf(keys: string[]): Promise<Map<string, string | null>> {
    try {
      const raws = new Map(keys.length ? await backend.multiGet(keys) : []);
      for (const key of keys) unread.delete(key);
      return raws;
    } catch (error) {
      for (const key of keys) unread.add(key);
      throw error;
    }
  }

  /** Null stands for a record that is absent, damaged or from a newer version. Queued changes are seen. */
  async function readAll<T>(shelves: readonly Shelf<T>[]): Promise<(T | null)[]> {
    const owedBefore = new Map(queued);
    const raws = await rawsOf(shelves.map(({ key }) => key));
    return shelves.map((shelf) => {
      const owed = queued.get(shelf.key) ?? owedBefore.get(shelf.key);
      if (owed) return owed.value as T | null;
      const stored = open(shelf, raws.get(shelf.key) ?? null);
      if (stored.is === 'damaged') write(shelf, null);
      if (stored.is === 'newer') notify({ type: 'newer' });
      return stored.is === 'sound' ? stored.value : null;
    });
  }

  async function keys(prefix: string): Promise<string[]> {
    const all = new Set([...queued.keys(), ...(await backend.getAllKeys())]);
    return [...all].filter((key) => key.startsWith(prefix) && queued.get(key)?.value !== null);
  }

  async function charactersUsed(): Promise<number> {
    const pairs = await backend.multiGet([...(await backend.getAllKeys())]);
    return pairs.reduce((total, [key, raw]) => total + key.length + (raw?.length ?? 0), 0);
  }

  const read = async <T>(shelf: Shelf<T>): Promise<T | null> => (await readAll([shelf]))[0] ?? null;

  return { read, readAll, write, keys, flush, charactersUsed };
}
