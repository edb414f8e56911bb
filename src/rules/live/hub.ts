import { parseClientMessage, type MessageOf } from './messages';
import { reply, type Peer } from './peer';
import { addGuest, joinError } from './room';
import { Tables, type Seat, type TablesOptions } from './tables';

export interface HubOptions extends TablesOptions {
  newPlayerId(): string;
  maxRooms: number;
  maxRoomsPerAddress: number;
  servesWeb: boolean;
}

/** The game server without its sockets: it reads each message, and decides who gets which seat. */
export class Hub {
  private readonly tables: Tables;

  constructor(private readonly options: HubOptions) {
    this.tables = new Tables(options);
  }

  get roomCount(): number {
    return this.tables.size;
  }

  receive(peer: Peer, text: unknown): void {
    const message = parseClientMessage(text);
    if (!message) return reply(peer, { type: 'refused', message: 'Invalid message' });
    switch (message.type) {
      case 'ping':
        return reply(peer, { type: 'pong', sentAt: message.sentAt, now: this.options.clock.now() });
      case 'create':
        return this.create(peer, message);
      case 'join':
        return this.join(peer, message);
      case 'resume':
        return this.resume(peer, message);
      default: {
        const seat = this.tables.seatOfPeer(peer);
        if (seat) this.tables.play(seat, message);
      }
    }
  }

  disconnect(peer: Peer): void {
    const seat = this.tables.seatOfPeer(peer);
    if (seat) this.tables.vacate(seat);
  }

  shutDown(): void {
    this.tables.endAll({ type: 'closed', message: 'Server stopped' });
  }

  private create(peer: Peer, request: MessageOf<'create'>): void {
    const { tables, options } = this;
    const id = this.identify(peer, request.playerId);
    const held = tables.seatOfPlayer(id);
    if (held && repeats(request, held)) return this.admit(peer, held);
    if (tables.size >= options.maxRooms || tables.countAt(peer.address) >= options.maxRoomsPerAddress) {
      return reply(peer, { type: 'refused', message: 'Too many rooms' });
    }
    this.giveUp(held, peer);
    const table = tables.open(peer.address, id, request);
    this.admit(peer, { table, player: table.room.host, peer: null });
  }

  private join(peer: Peer, { code, name, playerId }: MessageOf<'join'>): void {
    const id = this.identify(peer, playerId);
    const held = this.tables.seatOfPlayer(id);
    if (held?.table.room.code === code) return this.admit(peer, held);
    // Right codes are refused too, or the refusal itself would tell a guesser which were wrong.
    if (!peer.mayGuess()) return reply(peer, { type: 'refused', message: 'Too many wrong codes' });

    const table = this.tables.find(code);
    if (!table) {
      peer.guessedWrong();
      return reply(peer, { type: 'error', message: 'Room not found' });
    }
    const error = joinError(table.room, name);
    if (error) return reply(peer, { type: 'error', message: error });
    this.giveUp(held, peer);
    this.admit(peer, { table, player: addGuest(table.room, id, name, this.options.clock.now()), peer: null });
  }

  /** It answers alike whether or not the room exists, so it is no way to guess codes and needs no such limit. */
  private resume(peer: Peer, { code, playerId }: MessageOf<'resume'>): void {
    const id = this.identify(peer, playerId);
    const held = this.tables.seatOfPlayer(id);
    if (held?.table.room.code === code) return this.admit(peer, held);
    reply(peer, this.tables.farewellFor(id, code) ?? { type: 'error', message: 'Room not found' });
  }

  /** A connection that holds a seat stays that player, whatever it claims, so it can never hold two. */
  private identify(peer: Peer, claimed: string | undefined): string {
    return this.tables.seatOfPeer(peer)?.player.id ?? claimed ?? this.options.newPlayerId();
  }

  /** A player has one seat, so entering a room leaves the last. */
  private giveUp(seat: Seat | undefined, successor: Peer): void {
    if (!seat) return;
    this.tables.evict(seat, successor);
    this.tables.play(seat, { type: 'leave' });
  }

  private admit(peer: Peer, seat: Seat): void {
    reply(peer, { type: 'welcome', playerId: seat.player.id, servesWeb: this.options.servesWeb });
    this.tables.occupy(seat, peer);
  }
}

/** A client sends `create` again when the reply was lost, and must get the same room. */
const repeats = (request: MessageOf<'create'>, { table: { room }, player }: Seat): boolean =>
  player === room.host &&
  room.phase.status === 'lobby' &&
  room.stateCode === request.stateCode &&
  room.timerSec === request.timerSec &&
  player.name === request.name;
