import type { Topic } from './topics';

export const STATE_CODES = ['CA', 'NY', 'TX', 'FL'] as const;
export type StateCode = (typeof STATE_CODES)[number];

export interface MockFormat {
  /** How many questions each topic gets. The counts add up to the mock's length. */
  mix: Record<Topic, number>;
  /** A second bar: this many of the sign questions must be right, whatever the total. */
  minSigns?: number;
}

export interface State {
  code: StateCode;
  name: string;
  passMarkPct: number;
  /** False where the mark is ours, and not one that the state has published. */
  passMarkOfficial: boolean;
  lengthOfficial: boolean;
  free: boolean;
  mock: MockFormat;
  /** Only where adults sit a different test. */
  adultMock?: MockFormat;
  handbook: string;
  checkedOn: string;
}

// prettier-ignore
export const STATES: Record<StateCode, State> = {
  CA: {
    code: 'CA', name: 'California', passMarkPct: 83, passMarkOfficial: false, lengthOfficial: false, free: true,
    mock: { mix: { signs: 8, rightOfWay: 7, sharedRoad: 5, speed: 4, alcohol: 4, freeway: 3, weatherNight: 3, distraction: 2, other: 10 } },
    adultMock: { mix: { signs: 6, rightOfWay: 6, sharedRoad: 4, speed: 3, alcohol: 3, freeway: 2, weatherNight: 2, distraction: 2, other: 8 } },
    handbook: 'California Driver’s Handbook, DL 600, June 2025', checkedOn: '2027-01-06',
  },
  NY: {
    code: 'NY', name: 'New York', passMarkPct: 70, passMarkOfficial: true, lengthOfficial: true, free: false,
    mock: { mix: { signs: 4, rightOfWay: 3, sharedRoad: 2, speed: 2, alcohol: 3, freeway: 1, weatherNight: 1, distraction: 1, other: 3 }, minSigns: 2 },
    handbook: 'New York State Driver’s Manual, MV-21, September 2025', checkedOn: '2027-01-06',
  },
  TX: {
    code: 'TX', name: 'Texas', passMarkPct: 70, passMarkOfficial: true, lengthOfficial: false, free: false,
    mock: { mix: { signs: 7, rightOfWay: 4, sharedRoad: 3, speed: 3, alcohol: 3, freeway: 2, weatherNight: 2, distraction: 1, other: 5 } },
    handbook: 'Texas Driver Handbook, DL-7, January 2026', checkedOn: '2027-01-06',
  },
  FL: {
    code: 'FL', name: 'Florida', passMarkPct: 80, passMarkOfficial: true, lengthOfficial: true, free: false,
    mock: { mix: { signs: 10, rightOfWay: 7, sharedRoad: 6, speed: 4, alcohol: 4, freeway: 3, weatherNight: 4, distraction: 2, other: 10 } },
    handbook: 'Official Florida Driver License Handbook, August 2023', checkedOn: '2027-01-06',
  },
};
