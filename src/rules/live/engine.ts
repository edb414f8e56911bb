// The room engine. Each function changes only the room that it is given and returns what has to be done about it.
import { MIN_PLAYERS } from './constants';
import { tell, tellRoster, type Effect, type Setup } from './effects';
import type { MessageOf } from './messages';
import { replayMessage } from './outbound';
import { alivePlayers, type Player, type Room, type Timing } from './room';
import { finish, nextRound, revealIfAllAnswered, revealRound } from './rounds';

export type Move = MessageOf<'start' | 'answer' | 'playAgain' | 'close' | 'leave'>;

const HOST_LEFT: Effect = { kind: 'end', farewell: { type: 'error', message: 'Host left' } };
const EXPIRED: Effect = { kind: 'end', farewell: { type: 'closed', message: 'Room expired' } };

export function arrive(room: Room, player: Player, now: number): Effect[] {
  player.connected = true;
  const replay = replayMessage(room, player, now);
  return replay ? [...tellRoster(room), tell([player], replay)] : tellRoster(room);
}

export function drop(room: Room, player: Player, now: number): Effect[] {
  player.connected = false;
  player.droppedAt = now;
  return tellRoster(room);
}

/** A move that is late, repeated or not the player's to make is ignored: on a bad link those are ordinary. */
export function play(room: Room, player: Player, move: Move, now: number, setup: Setup): Effect[] {
  const isHost = player === room.host;
  switch (move.type) {
    case 'answer':
      return answer(room, player, move, now, setup);
    case 'start':
      return isHost ? start(room, move, now, setup) : [];
    case 'playAgain':
      return isHost ? playAgain(room, now) : [];
    case 'close':
      return isHost ? [HOST_LEFT] : [];
    case 'leave':
      return isHost ? [HOST_LEFT] : leave(room, player, now, setup);
  }
}

/** When `tick` next has something to do. */
export const dueAt = (room: Room, timing: Timing): number =>
  room.players.reduce((due, player) => Math.min(due, graceEnd(room, player, timing)), phaseEnd(room, timing));

export function tick(room: Room, now: number, setup: Setup): Effect[] {
  const overdue = room.players.filter((player) => graceEnd(room, player, setup.timing) <= now);
  if (overdue.includes(room.host)) return [HOST_LEFT];
  if (overdue.length > 0) return remove(room, overdue);
  if (now < phaseEnd(room, setup.timing)) return [];
  if (room.phase.status === 'question') return revealRound(room, room.phase, now, setup);
  return room.phase.status === 'reveal' ? nextRound(room, now, setup) : [EXPIRED];
}

function phaseEnd({ phase, activeAt }: Room, timing: Timing): number {
  if (phase.status === 'question') return phase.deadline;
  return phase.status === 'reveal' ? phase.until : activeAt + timing.idleMs;
}

/** Once the game has begun, an absent guest keeps the seat and can come back to watch. */
function graceEnd(room: Room, player: Player, timing: Timing): number {
  const onGrace = !player.connected && (player === room.host || room.phase.status === 'lobby');
  return onGrace ? player.droppedAt + timing.graceMs : Infinity;
}

function start(room: Room, { timerSec }: MessageOf<'start'>, now: number, setup: Setup): Effect[] {
  if (room.phase.status !== 'lobby' || room.players.length < MIN_PLAYERS) return [];
  const timerChanged = timerSec !== undefined && timerSec !== room.timerSec;
  room.timerSec = timerSec ?? room.timerSec;
  return [...(timerChanged ? tellRoster(room) : []), ...nextRound(room, now, setup)];
}

function answer(room: Room, player: Player, move: MessageOf<'answer'>, now: number, setup: Setup): Effect[] {
  const { phase } = room;
  if (phase.status !== 'question' || move.round !== room.round || now > phase.deadline) return [];
  if (!player.alive || player.answeredIndex !== null || move.index >= phase.question.choices.length) return [];
  player.answeredIndex = move.index;
  return revealIfAllAnswered(room, phase, now, setup);
}

function playAgain(room: Room, now: number): Effect[] {
  if (room.phase.status !== 'finished') return [];
  room.phase = { status: 'lobby' };
  room.round = 0;
  room.askedIds = [];
  room.silentRounds = 0;
  room.activeAt = now;
  for (const player of room.players) {
    player.alive = true;
    player.crashedRound = null;
  }
  const absent = room.players.filter((player) => !player.connected);
  return remove(room, absent);
}

function remove(room: Room, guests: Player[]): Effect[] {
  room.players = room.players.filter((player) => !guests.includes(player));
  const unseated = guests.filter((guest) => !guest.left).map((player): Effect => ({ kind: 'unseat', player }));
  return [...unseated, ...tellRoster(room)];
}

function leave(room: Room, guest: Player, now: number, setup: Setup): Effect[] {
  const { phase } = room;
  if (phase.status === 'lobby') return remove(room, [guest]);

  guest.connected = false;
  guest.left = true;
  // Quitting is a crash, except for someone who has already won.
  if (guest.alive && phase.status !== 'finished' && alivePlayers(room).length > 1) {
    guest.alive = false;
    guest.crashedRound = phase.status === 'question' ? room.round : room.round + 1;
  }
  const effects: Effect[] = [{ kind: 'unseat', player: guest }, ...tellRoster(room)];
  if (phase.status !== 'question') return effects;
  const unopposed = alivePlayers(room).length === 1;
  return effects.concat(unopposed ? finish(room, room.round - 1, now) : revealIfAllAnswered(room, phase, now, setup));
}
