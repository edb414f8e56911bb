import type { Verdict } from '../rules/solo/results';
import type { SessionKind, SoloSession } from '../rules/solo/session';
import { count, subjects } from './common';

export const question = {
  right: 'Right',
  notQuite: 'Not quite',
  rightAnswer: 'Right answer',
  yourAnswer: 'Your answer, wrong',
  noAnswer: 'No answer',
  answerIs: (answer: string) => `The answer is: ${answer}.`,
  /** A source with no page is a statute. */
  source: (source: string) => (/\bpp?\. /.test(source) ? `Handbook: ${source}` : source),
  save: 'Save question',
  unsave: 'Remove from saved',
  read: 'Read aloud',
  stopReading: 'Stop reading',
  noVoice: 'This device couldn’t read aloud.',
  flag: 'Flag this question',
  flagTitle: 'Flag this question?',
  flagBody: (id: string) =>
    `If it looks wrong or unclear, share its id (${id}) and text with whoever you choose. The app sends nothing by itself.`,
  flagShare: 'Share id and text',
  flagMessage: (id: string, text: string, choices: readonly string[]) =>
    `Driving Permit Quiz question ${id} may need a look:\n${text}\n${choices.map((choice) => `- ${choice}`).join('\n')}`,
};

export const quiz = {
  quit: 'Quit',
  score: (right: number, pct: number) => `${right} right · ${pct}%`,
  shortScore: (right: number) => `${right} right`,
  streak: (n: number) => `${n} in a row`,
  next: 'Next',
  seeResults: 'See results',
  skip: 'Skip',
  previous: 'Previous question',
  finish: 'Finish test',
  overview: 'All questions',
  overviewItem: (n: number, answered: boolean) => `Question ${n}, ${answered ? 'answered' : 'blank'}`,
  quitTitle: 'Quit this session?',
  quitBody: 'Quitting ends it and keeps your answers in History. Or save it and pick up here later.',
  saveForLater: 'Save for later',
  keepGoing: 'Keep going',
  blanksTitle: (n: number) => `Finish with ${count(n, 'blank')}?`,
  blanksBody: 'A blank counts as wrong.',
  toBlank: 'Go to the first blank',
  finishAnyway: 'Finish anyway',
  goneTitle: 'This session has ended',
  goneBody: 'You can find it in History.',
};

const kinds: Record<SessionKind, string> = {
  practice: 'Practice',
  signs: 'Road signs',
  saved: 'Saved questions',
  review: 'Mistake review',
  retry: 'Retry of missed questions',
  mock: 'Mock test',
};

export const results = {
  title: 'Results',
  kind: ({ kind, subject }: SoloSession) => (subject ? `Topic: ${subjects[subject]}` : kinds[kind]),
  verdict: (verdict: Verdict, answered: number) =>
    ({ pass: 'Pass', fail: 'Fail', quit: `Quit after ${answered}` })[verdict],
  right: (right: number, of: number) => `${right} of ${of} right`,
  time: (ms: number) => `${Math.floor(ms / 60_000)}:${String(Math.floor(ms / 1000) % 60).padStart(2, '0')}`,
  failedSigns: (needed: number, of: number) =>
    `This fails on the sign rule: you need at least ${needed} of the ${of} sign questions right.`,
  leaned: 'This session leaned on your weak spots, so it was harder than a real test.',
  retryNote: 'You had just seen these answers, so they come back later to check that they stuck.',
  reviewNote: (minutes: number) =>
    `A mistake clears when you get it right ${minutes} minutes or more after missing it.`,
  byTopic: 'By topic',
  studyNext: (subject: string) => `Study next: ${subject}`,
  studyNextDetail: (missed: number) => `${missed} missed here. Tap to practice it.`,
  toReview: (n: number) => `${n} to review`,
  perfect: 'Nothing missed. Nice driving!',
  showRight: (n: number) => `Show the ${n} you got right`,
  retry: 'Retry missed',
  newSession: 'New session',
  missingTitle: 'Session not found',
  missingBody: 'It may have been deleted.',
};

export const history = {
  title: 'History',
  emptyTitle: 'No sessions yet',
  emptyBody: 'Finish a practice session and it shows up here.',
  failedTitle: 'History couldn’t be read',
  dateFormat: 'MMM D, YYYY · h:mm A',
  delete: 'Delete',
  deleteRow: (date: string) => `Delete the session of ${date}`,
  deleteTitle: 'Delete this session?',
  deleteBody: 'The record goes. What you’ve learned stays.',
  clear: 'Clear all',
  clearTitle: 'Clear all History?',
  clearBody: 'Every past session goes, in every state. What you’ve learned stays.',
};
