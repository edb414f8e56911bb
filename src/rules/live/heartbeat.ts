import type { Cancel, Clock } from './clock';

export const BEAT_MS = 1000;
/** The client asks first, so the server has to ask only clients that never do, such as a throttled browser tab. */
export const QUIET_BEATS = { client: 2, server: 3 } as const;
const BEATS_TO_REPLY = 3;

export interface Watched {
  /** The link has been quiet: ask the other end for a sign of life. */
  probe(): void;
  /** None came. */
  giveUp(): void;
}

/**
 * Finds a link that died without closing. It counts beats rather than elapsed time, so a process that was
 * suspended or stalled gives the other end a fair chance to reply.
 */
export class Heartbeat {
  private silentBeats = 0;
  private cancel: Cancel;

  constructor(
    private readonly link: Watched,
    private readonly clock: Clock,
    private readonly beatMs: number,
    private readonly quietBeats: number,
  ) {
    this.cancel = clock.after(beatMs, () => this.beat());
  }

  heard(): void {
    this.silentBeats = 0;
  }

  stop(): void {
    this.cancel();
  }

  private beat(): void {
    this.silentBeats += 1;
    if (this.silentBeats >= this.quietBeats + BEATS_TO_REPLY) return this.link.giveUp();
    this.cancel = this.clock.after(this.beatMs, () => this.beat());
    if (this.silentBeats === this.quietBeats) this.link.probe();
  }
}
