import { askableById, questionsOn, type Bank } from '../bank/bank';
import type { Subject } from '../bank/topics';
import type { Random } from '../random';
import { createSession, type SoloSession } from '../solo/session';
import { drawMock } from './mock';
import { drawPractice, type Draw } from './practice';
import type { Learner } from './progress';
import { drawReview } from './review';

export const QUICK_LENGTH = 10;

/** What a learner can ask to be quizzed on. A count of `Infinity` means all. */
export type SessionRequest =
  | { kind: 'practice'; subject: Subject | null; count: number }
  | { kind: 'signs' | 'saved' | 'retry'; questionIds: readonly string[]; count: number }
  | { kind: 'review' | 'mock' };

export const quickPractice = (subject: Subject | null = null): SessionRequest => ({
  kind: 'practice',
  subject,
  count: QUICK_LENGTH,
});

export const retryOf = (questionIds: readonly string[]): SessionRequest => ({
  kind: 'retry',
  questionIds,
  count: Infinity,
});

function draw(request: SessionRequest, bank: Bank, learner: Learner, random: Random): Draw {
  switch (request.kind) {
    case 'mock':
      return { questions: drawMock(bank, learner, random), leanedOnWeakSpots: false };
    case 'review':
      return { questions: drawReview(bank, learner, random), leanedOnWeakSpots: false };
    case 'practice':
      return drawPractice(bank, questionsOn(bank, request.subject), request.count, learner, random);
    default:
      return drawPractice(bank, askableById(bank, request.questionIds), request.count, learner, random);
  }
}

/** Null when there is nothing to ask. */
export function sessionFor(
  request: SessionRequest,
  id: string,
  bank: Bank,
  learner: Learner,
  random: Random,
): SoloSession | null {
  const { questions, leanedOnWeakSpots } = draw(request, bank, learner, random);
  const subject = request.kind === 'practice' ? request.subject : null;
  const heading = {
    id,
    stateCode: bank.state.code,
    kind: request.kind,
    subject,
    leanedOnWeakSpots,
    startedAt: learner.now,
  };
  return questions.length ? createSession(heading, questions, random) : null;
}
