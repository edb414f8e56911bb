import type { Question } from '../bank/schema';
import type { StateCode } from '../bank/states';
import { nameKey } from '../names';
import { MAX_PLAYERS, type LiveError, type TimerSec } from './constants';
import type { MessageOf, RevealView } from './messages';

export interface Player {
  /** The uuid, which only its owner may see. */
  readonly id: string;
  readonly alias: string;
  readonly name: string;
  alive: boolean;
  answeredIndex: number | null;
  crashedRound: number | null;
  connected: boolean;
  /** When the link last dropped. */
  droppedAt: number;
  /** Quit in mid-game: still listed in the results, but holds no seat. */
  left: boolean;
}

export type Phase =
  | { status: 'lobby' }
  | { status: 'question'; question: Question; deadline: number }
  | { status: 'reveal'; question: Question; deadline: number; reveal: RevealView; until: number }
  | { status: 'finished'; rounds: number };

export interface Room {
  readonly code: string;
  readonly host: Player;
  readonly stateCode: StateCode;
  timerSec: TimerSec;
  phase: Phase;
  round: number;
  players: Player[];
  askedIds: string[];
  /** Rounds in a row in which nobody answered. */
  silentRounds: number;
  /** How many have ever joined, so that no alias is used twice. */
  arrivals: number;
  activeAt: number;
}

export interface Timing {
  revealMs: number;
  /** How long an absent host keeps the room, and an absent guest a seat in the lobby. */
  graceMs: number;
  /** How long a lobby or a finished game lasts with nothing happening. */
  idleMs: number;
}

export const DEFAULT_TIMING: Timing = { revealMs: 4000, graceMs: 30_000, idleMs: 30 * 60_000 };

const newPlayer = (id: string, name: string, arrival: number): Player => ({
  id,
  alias: `p${arrival}`,
  name,
  alive: true,
  answeredIndex: null,
  crashedRound: null,
  connected: true,
  droppedAt: 0,
  left: false,
});

export function openRoom(code: string, hostId: string, request: MessageOf<'create'>, now: number): Room {
  const host = newPlayer(hostId, request.name, 1);
  return {
    code,
    host,
    stateCode: request.stateCode,
    timerSec: request.timerSec,
    phase: { status: 'lobby' },
    round: 0,
    players: [host],
    askedIds: [],
    silentRounds: 0,
    arrivals: 1,
    activeAt: now,
  };
}

export function joinError(room: Room, name: string): LiveError | null {
  if (room.phase.status !== 'lobby') return 'Game in progress';
  const key = nameKey(name);
  if (room.players.some((player) => nameKey(player.name) === key)) return 'Name taken';
  return room.players.length >= MAX_PLAYERS ? 'Room full' : null;
}

export function addGuest(room: Room, id: string, name: string, now: number): Player {
  room.arrivals += 1;
  room.activeAt = now;
  const guest = newPlayer(id, name, room.arrivals);
  room.players.push(guest);
  return guest;
}

export const alivePlayers = (room: Room): Player[] => room.players.filter((player) => player.alive);
