import type { State } from '../rules/bank/states';
import type { Subject } from '../rules/bank/topics';

export const count = (n: number, noun: string): string => `${n} ${noun}${n === 1 ? '' : 's'}`;

export const subjects: Record<Subject, string> = {
  signs: 'Signs and signals',
  rightOfWay: 'Right of way',
  speed: 'Speed limits',
  alcohol: 'Alcohol and drugs',
  distraction: 'Distracted driving',
  freeway: 'Freeway driving',
  weatherNight: 'Weather and night',
  sharedRoad: 'Sharing the road',
  turns: 'Turns',
  lanes: 'Lanes and passing',
  parking: 'Parking',
  basics: 'Driving basics',
  restraints: 'Belts and child seats',
  emergencies: 'Emergencies',
  collisions: 'Collisions and insurance',
  laws: 'Police stops and road laws',
  licensing: 'Licensing',
};

export const common = {
  appName: 'Driving Permit Quiz',
  back: 'Back',
  close: 'Close',
  cancel: 'Cancel',
  done: 'Done',
  home: 'Home',
  tryAgain: 'Try again',
  loading: 'Loading',
  locked: 'Locked',
  free: 'Free',
  copied: 'Copied. Paste it into a message.',
  copyFailed: 'Couldn’t share or copy that.',

  outOf: (part: number, whole: number) => `${part} of ${whole}`,
  percent: (pct: number) => `${pct}%`,
  passMark: (state: State) => `${state.passMarkOfficial ? 'Pass mark' : 'Our pass mark'} ${state.passMarkPct}%`,
};

export const trouble = {
  crashTitle: 'Something went wrong',
  crashBody: 'Your saved answers are safe. Head back and carry on.',
  crashAction: 'Back to Home',
  offlineTitle: 'You’re offline',
  offlineBody: 'This part hasn’t been downloaded yet. It opens as soon as you’re back online.',
  unsaved: 'Your latest changes aren’t saved yet. We’ll keep trying. If storage is full, delete some History.',
  unreadable: 'Some saved data couldn’t be read, and is left as it is. Restart the app to try again.',
  damaged: 'A damaged record was set aside. Everything else is safe.',
  newerData: 'Some data was saved by a newer version and is left untouched. Update the app to use or change it.',
  nearlyFull: 'Storage is nearly full. Clear some History; what you’ve learned stays.',
  dismiss: 'Dismiss',
};
