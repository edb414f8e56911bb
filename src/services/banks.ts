import { createBank, type Bank } from '../rules/bank/bank';
import type { StateCode } from '../rules/bank/states';
import { readQuestions } from './questions';

const loaded = new Map<StateCode, Bank>();
const loading = new Map<StateCode, Promise<Bank>>();

export const loadedBank = (code: StateCode): Bank | undefined => loaded.get(code);

async function read(code: StateCode): Promise<Bank> {
  try {
    return loaded.set(code, createBank(code, await readQuestions(code))).get(code)!;
  } catch (error) {
    loading.delete(code);
    throw error;
  }
}

/** Loads a state's questions once, when they are first needed. A failed load can be tried again. */
export const loadBank = (code: StateCode): Promise<Bank> =>
  loading.get(code) ?? loading.set(code, read(code)).get(code)!;
