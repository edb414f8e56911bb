export const DAY_MS = 86_400_000;

/** The local calendar day of a moment, as YYYY-MM-DD. */
export const dayOf = (at: number): string =>
  new Date(at - new Date(at).getTimezoneOffset() * 60_000).toISOString().slice(0, 10);

/** Local midnight at the start of a day. */
export const startOf = (day: string): number => new Date(`${day}T00:00:00`).getTime();

/** Counts calendar days, so that daylight saving and travel never make it a fraction. */
export const daysUntil = (day: string, now: number): number => (Date.parse(day) - Date.parse(dayOf(now))) / DAY_MS;
