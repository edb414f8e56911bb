import type { ResultView, RoomView } from '../../rules/live/messages';
import { isHost, isSpectating, outcome } from '../../rules/live/selectors';
import type { LiveView } from '../../rules/live/view';
import * as text from '../../text';

export type Status = keyof typeof text.live.statuses;

export function statusOf(view: LiveView): Status {
  const mine = outcome(view);
  if (mine) return mine;
  if (isSpectating(view)) return 'spectating';
  return view.myAnswer === null ? 'open' : 'locked';
}

export const exitWords = (view: LiveView): typeof text.live.exits.host =>
  text.live.exits[isHost(view) ? 'host' : 'guest'];

export function winnerWords({ winner, winners }: ResultView, { you }: RoomView): string {
  if (winner === null) return text.live.sharedWin;
  return winners[0]?.id === you ? text.live.youWin : text.live.wins(winner);
}

/** What a screen reader says as the room moves on by itself. */
export function spokenState(view: LiveView): string {
  const { room, question, reveal, result, notice } = view;
  if (view.ended) return notice ?? '';
  if (room && result) return winnerWords(result, room);
  if (!question) return '';
  if (!reveal) return `${text.live.round(question.round)}. ${question.text}`;
  const { title, detail } = text.live.statuses[statusOf(view)];
  return `${title}. ${detail} ${text.question.answerIs(question.choices[reveal.correctIndex] ?? '')}`;
}
