import { MIN_PLAYERS } from './constants';
import type { LiveView } from './view';

export const isHost = ({ room }: LiveView): boolean => room !== null && room.you === room.hostId;

export const isSpectating = ({ room }: LiveView): boolean =>
  room?.players.some(({ id, alive }) => id === room.you && !alive) ?? false;

const hasControls = (view: LiveView): boolean => isHost(view) && view.link === 'online' && !view.ended;

export const canStart = (view: LiveView): boolean =>
  hasControls(view) && view.phase === 'lobby' && (view.room?.players.length ?? 0) >= MIN_PLAYERS;

export const canPlayAgain = (view: LiveView): boolean => hasControls(view) && view.phase === 'finished';

/** True while offline too: the answer is kept, and sent if the link is back within the round. */
export const canAnswer = (view: LiveView): boolean =>
  view.phase === 'question' && view.myAnswer === null && !view.ended && !isSpectating(view);

/** How the revealed round went for this player; null outside a reveal, and for someone who was already out. */
export function outcome({ reveal, room }: LiveView): 'clutch' | 'crash' | 'everyoneCrashed' | null {
  const mine = reveal?.results.find(({ id }) => id === room?.you);
  if (!mine) return null;
  if (mine.correct) return 'clutch';
  return mine.alive ? 'everyoneCrashed' : 'crash';
}

/** The time left to answer, by the server's clock. */
export const msLeft = ({ phase, question, clockOffset }: LiveView, deviceNow: number): number =>
  phase === 'question' && question ? Math.max(0, question.deadline - deviceNow - (clockOffset ?? 0)) : 0;
