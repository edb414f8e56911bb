import type { Question } from '../rules/bank/schema';
import type { StateCode } from '../rules/bank/states';

const BUNDLES: Record<StateCode, () => Promise<{ default: Question[] }>> = {
  CA: () => import('../../content/ca'),
  NY: () => import('../../content/ny'),
  TX: () => import('../../content/tx'),
  FL: () => import('../../content/fl'),
};

export const readQuestions = async (code: StateCode): Promise<Question[]> => (await BUNDLES[code]()).default;
