// Everything that a player learns about a room is built here, field by field, so that neither a uuid nor an
// unrevealed key can leave by accident.
import type { MessageOf, QuestionView, ServerMessage, Standing } from './messages';
import { alivePlayers, type Phase, type Player, type Room } from './room';

type RoundPhase = Extract<Phase, { deadline: number }>;

/** Outside the lobby the same fields go by another name, so that `lobby` always means that the room is in it. */
export const rosterMessage = (room: Room, viewer: Player): MessageOf<'lobby' | 'roster'> => ({
  type: room.phase.status === 'lobby' ? 'lobby' : 'roster',
  code: room.code,
  stateCode: room.stateCode,
  timerSec: room.timerSec,
  hostId: room.host.alias,
  you: viewer.alias,
  players: room.players.map(({ alias, name, alive, connected }) => ({ id: alias, name, alive, connected })),
});

const questionView = (room: Room, { question, deadline }: RoundPhase): QuestionView => ({
  round: room.round,
  text: question.text,
  choices: question.choices,
  imageKey: question.imageKey,
  deadline,
});

export const questionMessage = (
  room: Room,
  phase: RoundPhase,
  now: number,
  answeredIndex: number | null,
): MessageOf<'question'> => ({ type: 'question', ...questionView(room, phase), now, answeredIndex });

export function finishedMessage(room: Room, rounds: number): MessageOf<'finished'> {
  const standing = ({ alias, name, crashedRound }: Player): Standing => ({
    id: alias,
    name,
    roundsSurvived: crashedRound === null ? rounds : crashedRound - 1,
  });
  const winners = alivePlayers(room).map(standing);
  const order = room.players
    .filter((player) => !player.alive)
    .map(standing)
    .sort((a, b) => a.roundsSurvived - b.roundsSurvived);
  return { type: 'finished', winner: winners.length === 1 ? winners[0]!.name : null, winners, order, rounds };
}

/** What a returning player needs, after the roster, to see the present phase. */
export function replayMessage(room: Room, viewer: Player, now: number): ServerMessage | null {
  const { phase } = room;
  switch (phase.status) {
    case 'lobby':
      return null;
    case 'question':
      return questionMessage(room, phase, now, viewer.answeredIndex);
    case 'reveal': {
      // Someone may have quit since the round was revealed.
      const alive = new Set(alivePlayers(room).map(({ alias }) => alias));
      const results = phase.reveal.results.map((result) => ({ ...result, alive: alive.has(result.id) }));
      return { type: 'reveal', ...phase.reveal, results, question: questionView(room, phase) };
    }
    case 'finished':
      return finishedMessage(room, phase.rounds);
  }
}
