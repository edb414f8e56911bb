const NAMED_TOPICS = [
  'signs',
  'rightOfWay',
  'speed',
  'alcohol',
  'distraction',
  'freeway',
  'weatherNight',
  'sharedRoad',
] as const;

export const TOPICS = [...NAMED_TOPICS, 'other'] as const;
export type Topic = (typeof TOPICS)[number];

/** What learners see in place of the topic "other". */
export const OTHER_SUBJECTS = [
  'turns',
  'lanes',
  'parking',
  'basics',
  'restraints',
  'emergencies',
  'collisions',
  'laws',
  'licensing',
] as const;

export const SUBJECTS = [...NAMED_TOPICS, ...OTHER_SUBJECTS] as const;
export type Subject = (typeof SUBJECTS)[number];
