import type { Sign } from '../rules/bank/schema';
import type { State } from '../rules/bank/states';
import { count } from './common';

export const study = {
  title: 'Study',
  topics: 'Topics',
  topicsDetail: 'See what you’ve mastered, and practice the rest',
  signs: 'Road signs',
  signsDetail: 'Browse, search and quiz yourself',
  saved: 'Saved questions',
  savedDetail: (n: number) => (n ? count(n, 'question') : 'Bookmark any question to keep it here'),
  search: 'Search',
  searchDetail: 'Find any question or explanation',
  readinessDetail: 'Your expected score and test date',
  mastery: (seen: number, mastered: number, total: number) => `${seen} of ${total} rules seen · ${mastered} mastered`,
  topicsHint: 'Tap a topic to practice it. Yellow is seen, and navy is mastered.',
  savedEmptyTitle: 'Nothing saved yet',
  savedEmptyBody: 'Tap the bookmark on any question to keep it here.',
  practiceSaved: (n: number) => `Practice ${n} saved`,
  searchLabel: 'Search questions and explanations',
  searchHint: 'Try “school bus”',
  searchStartTitle: 'What do you want to look up?',
  found: (n: number) => `${count(n, 'question')} found`,
  noneTitle: 'Nothing found',
  noneBody: 'Check the spelling, or try fewer words.',
};

const kinds: Record<Sign['kind'] | 'all', string> = {
  all: 'All',
  regulatory: 'Rules',
  warning: 'Warnings',
  school: 'School',
  railroad: 'Railroad',
  work: 'Work zone',
  guide: 'Guide',
};

export const signs = {
  kinds,
  kind: 'Kind of sign',
  searchLabel: 'Search signs',
  searchHint: 'Try “merge”',
  quiz: (n: number) => `Quiz me: ${count(n, 'question')}`,
  noQuiz: 'No questions on these signs',
};

export const readiness = {
  title: 'Am I ready?',
  stages: { far: 'Not ready yet', close: 'Getting close', ready: 'You’re ready' },
  expect: (pct: number, state: State) =>
    `Expect ${pct}%; ${state.passMarkOfficial ? 'the' : 'our'} pass mark is ${state.passMarkPct}%.`,
  gain: (subject: string) => `${subject} will gain you most.`,
  tryMock: 'A mock test will show how close.',
  readyAdvice: 'A pass is very likely. Keep it fresh.',
  practice: (subject: string) => `Practice: ${subject}`,
  unknownTitle: 'Too early to say',
  unknownBody: (n: number) =>
    `Answer about ${count(n, 'more question')}, across different topics, to see your expected score.`,
  method:
    'This is our estimate of your score on a mock test today. It counts the rules you haven’t met and what fades with time, and says ready only when one bad day would still pass.',
  chart: 'Scores over time',
  chartEmpty: 'Finish a session or a mock test to start your chart.',
  chartLabel: (scores: readonly number[]) => `Scores, oldest first: ${scores.map((pct) => `${pct}%`).join(', ')}`,
  chartDate: 'MMM D',
  dateFormat: 'dddd, MMMM D',
  chartPractice: 'Practice',
  chartMock: 'Mock test',
  testDate: 'Test date',
  testDateHint: 'Optional. Set it to get a countdown and a daily goal.',
  pickDate: 'Pick a date',
  clearDate: 'Remove the date',
  badDate: 'Pick a day from today to two years ahead.',
  countdown: (days: number) =>
    days < 0
      ? 'Your test date has passed'
      : days === 0
        ? 'Test day. Good luck!'
        : days === 1
          ? 'Test is tomorrow'
          : `Test in ${days} days`,
  goal: (done: number, goal: number) =>
    done >= goal ? `Today’s goal of ${goal} rules is done` : `Today’s goal: ${done} of ${goal} rules`,
  pastDate: 'Passed? Well done! If not, set a new date.',
};
