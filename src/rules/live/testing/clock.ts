import type { Cancel, Clock } from '../clock';

interface Timer {
  at: number;
  action: () => void;
}

/** Time moves only in `advance`. Timers that are due together fire in the order in which they were set. */
export class FakeClock implements Clock {
  private time = Date.UTC(2027, 0, 1);
  private readonly timers = new Set<Timer>();

  get pendingTimers(): number {
    return this.timers.size;
  }

  now(): number {
    return this.time;
  }

  after(ms: number, action: () => void): Cancel {
    const timer = { at: this.time + ms, action };
    this.timers.add(timer);
    return () => this.timers.delete(timer);
  }

  advance(ms: number): void {
    const end = this.time + ms;
    for (let timer = this.next(); timer && timer.at <= end; timer = this.next()) {
      this.timers.delete(timer);
      this.time = timer.at;
      timer.action();
    }
    this.time = end;
  }

  private next(): Timer | undefined {
    let earliest: Timer | undefined;
    for (const timer of this.timers) if (!earliest || timer.at < earliest.at) earliest = timer;
    return earliest;
  }
}
