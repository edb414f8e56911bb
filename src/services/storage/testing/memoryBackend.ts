import { createVault, type Backend, type VaultEvent } from '../vault';

/** A key-value store in memory that can be told to refuse writes. */
export class MemoryBackend implements Backend {
  full = false;
  constructor(public data = new Map<string, string>()) {}

  getAllKeys = async () => [...this.data.keys()];
  multiGet = async (keys: string[]) => keys.map((key) => [key, this.data.get(key) ?? null] as const);
  multiRemove = async (keys: string[]) => keys.forEach((key) => this.data.delete(key));
  multiSet = async (pairs: [string, string][]) => {
    if (this.full) throw new Error('Storage is full');
    for (const [key, value] of pairs) this.data.set(key, value);
  };

  /** Another launch of the app, or another tab. */
  open() {
    const events: VaultEvent['type'][] = [];
    return { ...createVault(this, ({ type }) => events.push(type)), events };
  }
}
