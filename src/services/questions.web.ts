import type { Question } from '../rules/bank/schema';
import type { StateCode } from '../rules/bank/states';

/** A browser parses JSON much faster than the same data as a script, and can fetch it beside the app's code. */
export async function readQuestions(code: StateCode): Promise<Question[]> {
  const response = await fetch(`/generated/banks/${code}.json`);
  if (!response.ok) throw new Error(`The ${code} questions answered ${response.status}`);
  return response.json();
}
