import type { Question } from './schema';
import { STATES, type State, type StateCode } from './states';
import type { Subject, Topic } from './topics';

/** What the app remembers as one fact: a rule, or one facet of a rule that holds several. */
export interface Fact {
  key: string;
  rule: string;
  topic: Topic;
  subject: Subject;
  questions: [Question, ...Question[]];
}

export interface Bank {
  state: State;
  /** Every question but the retired ones. */
  askable: Question[];
  byId: ReadonlyMap<string, Question>;
  facts: Fact[];
}

export const factKeyOf = ({ rule, facet }: Question): string => (facet ? `${rule}/${facet}` : rule);

export const subjectOf = (question: Question): Subject => question.subject ?? (question.topic as Subject);

export const isCore = (question: Question, adult: boolean): boolean =>
  question.tier === 'core' && !(adult && question.minors);

/** Road signs are keyed by their code in the national sign manual, and diagrams by a lower-case name. */
export const isRoadSign = (imageKey: string | null): boolean => /^[A-Z]/.test(imageKey ?? '');

export function factsOf(questions: readonly Question[]): Fact[] {
  const facts = new Map<string, Fact>();
  for (const question of questions) {
    const key = factKeyOf(question);
    const { rule, topic } = question;
    const fact = facts.get(key);
    if (fact) fact.questions.push(question);
    else facts.set(key, { key, rule, topic, subject: subjectOf(question), questions: [question] });
  }
  return [...facts.values()];
}

export function createBank(code: StateCode, questions: readonly Question[]): Bank {
  const askable = questions.filter((question) => !question.retired);
  return { state: STATES[code], askable, byId: new Map(questions.map((q) => [q.id, q])), facts: factsOf(askable) };
}

export const askableById = (bank: Bank, ids: readonly string[]): Question[] =>
  [...new Set(ids)].flatMap((id) => bank.byId.get(id) ?? []).filter((question) => !question.retired);

export const questionsOn = (bank: Bank, subject: Subject | null): Question[] =>
  subject ? bank.askable.filter((question) => subjectOf(question) === subject) : bank.askable;
