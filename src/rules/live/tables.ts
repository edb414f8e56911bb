import type { Cancel, Clock } from './clock';
import { unusedCode } from './codes';
import type { Effect, Farewell, Setup } from './effects';
import { arrive, drop, dueAt, play, tick, type Move } from './engine';
import type { MessageOf, ServerMessage } from './messages';
import { reply, type Peer } from './peer';
import { openRoom, type Player, type Room } from './room';

/** Someone who was away when their room ended is told why if they come back within this time. */
const FAREWELL_KEPT_MS = 5 * 60_000;

/** A room, and the one timer that moves it on. */
export interface Table {
  readonly room: Room;
  readonly address: string;
  dueAt: number;
  cancel: Cancel | null;
}

export interface Seat {
  readonly table: Table;
  readonly player: Player;
  peer: Peer | null;
}

export interface TablesOptions extends Setup {
  clock: Clock;
  onRoomEnd?(summary: { reason: Farewell['message']; players: number; rounds: number }): void;
}

/** Runs the engine for every room and carries out its effects. No step looks at any room but its own. */
export class Tables {
  private readonly byCode = new Map<string, Table>();
  private readonly countByAddress = new Map<string, number>();
  private readonly seatsById = new Map<string, Seat>();
  private readonly seatsByPeer = new Map<Peer, Seat>();
  private readonly farewells = new Map<string, { farewell: Farewell; cancel: Cancel }>();

  constructor(private readonly options: TablesOptions) {}

  get size(): number {
    return this.byCode.size;
  }

  countAt(address: string): number {
    return this.countByAddress.get(address) ?? 0;
  }

  find(code: string): Table | undefined {
    return this.byCode.get(code);
  }

  seatOfPlayer(playerId: string): Seat | undefined {
    return this.seatsById.get(playerId);
  }

  seatOfPeer(peer: Peer): Seat | undefined {
    return this.seatsByPeer.get(peer);
  }

  farewellFor(playerId: string, code: string): Farewell | undefined {
    return this.farewells.get(code + playerId)?.farewell;
  }

  open(address: string, hostId: string, request: MessageOf<'create'>): Table {
    const room = openRoom(unusedCode(this.byCode, this.options.random), hostId, request, this.options.clock.now());
    const table: Table = { room, address, dueAt: NaN, cancel: null };
    this.byCode.set(room.code, table);
    this.countByAddress.set(address, this.countAt(address) + 1);
    return table;
  }

  /** Gives the seat to this peer, and sends it the present phase. */
  occupy(seat: Seat, peer: Peer): void {
    this.evict(seat, peer);
    seat.peer = peer;
    this.seatsById.set(seat.player.id, seat);
    this.seatsByPeer.set(peer, seat);
    this.carryOut(seat.table, arrive(seat.table.room, seat.player, this.options.clock.now()));
  }

  /** Takes the seat from whoever holds it, unless that is `successor`, and tells them not to come back for it. */
  evict(seat: Seat, successor: Peer): void {
    const { peer } = seat;
    this.detach(seat);
    if (!peer || peer === successor) return;
    reply(peer, { type: 'closed', message: 'Game opened on another screen' });
    peer.close();
  }

  vacate(seat: Seat): void {
    this.detach(seat);
    this.carryOut(seat.table, drop(seat.table.room, seat.player, this.options.clock.now()));
  }

  play({ table, player }: Seat, move: Move): void {
    const effects = play(table.room, player, move, this.options.clock.now(), this.options);
    if (effects.length > 0) this.carryOut(table, effects);
  }

  endAll(farewell: Farewell): void {
    for (const table of this.byCode.values()) this.end(table, farewell);
    for (const { cancel } of this.farewells.values()) cancel();
    this.farewells.clear();
  }

  private carryOut(table: Table, effects: Effect[]): void {
    for (const effect of effects) {
      if (effect.kind === 'end') return this.end(table, effect.farewell);
      if (effect.kind === 'unseat') this.unseat(effect.player);
      else this.tell(effect.players, effect.message);
    }
    this.schedule(table);
  }

  private schedule(table: Table): void {
    const { clock, timing } = this.options;
    const due = dueAt(table.room, timing);
    if (due === table.dueAt) return;
    table.cancel?.();
    table.dueAt = due;
    table.cancel = clock.after(Math.max(0, due - clock.now()), () => {
      // A timer can fire a moment early, and then has to be set again for the same time.
      table.dueAt = NaN;
      this.carryOut(table, tick(table.room, clock.now(), this.options));
    });
  }

  private tell(players: readonly Player[], message: ServerMessage): void {
    const text = JSON.stringify(message);
    // The id of a player who left may by now hold a seat in another room, so only the connected are looked up.
    for (const player of players) if (player.connected) this.seatsById.get(player.id)?.peer?.send(text);
  }

  private detach(seat: Seat): void {
    if (seat.peer) this.seatsByPeer.delete(seat.peer);
    seat.peer = null;
  }

  private unseat(player: Player): void {
    const seat = this.seatsById.get(player.id);
    if (seat) this.detach(seat);
    this.seatsById.delete(player.id);
  }

  private end({ room, address, cancel }: Table, farewell: Farewell): void {
    cancel?.();
    this.tell(room.players, farewell);
    for (const player of room.players.filter(({ left }) => !left)) {
      this.unseat(player);
      if (!player.connected) this.keepFarewell(room.code + player.id, farewell);
    }
    this.byCode.delete(room.code);
    const remaining = this.countAt(address) - 1;
    if (remaining > 0) this.countByAddress.set(address, remaining);
    else this.countByAddress.delete(address);
    this.options.onRoomEnd?.({ reason: farewell.message, players: room.players.length, rounds: room.round });
  }

  private keepFarewell(key: string, farewell: Farewell): void {
    const cancel = this.options.clock.after(FAREWELL_KEPT_MS, () => this.farewells.delete(key));
    this.farewells.set(key, { farewell, cancel });
  }
}
