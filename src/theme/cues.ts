export type Touch = 'success' | 'error' | 'light' | 'heavy';

export interface CueDesign {
  touch: Touch;
  /** Pitches in Hz, played one after another. The build synthesizes a sound from them. */
  notes: readonly number[];
  noteMs: number;
  noise?: boolean;
}

export const CUES = {
  right: { touch: 'success', notes: [784, 1175], noteMs: 70 },
  wrong: { touch: 'error', notes: [262, 208], noteMs: 100 },
  streak: { touch: 'success', notes: [784, 988, 1175, 1568], noteMs: 60 },
  tap: { touch: 'light', notes: [660], noteMs: 20 },
  tick: { touch: 'light', notes: [880], noteMs: 30 },
  go: { touch: 'heavy', notes: [1319], noteMs: 140 },
  lead: { touch: 'heavy', notes: [392, 523, 659, 1047], noteMs: 55 },
  final: { touch: 'heavy', notes: [587, 587, 587, 880], noteMs: 110 },
  win: { touch: 'success', notes: [523, 659, 784, 1047, 1319], noteMs: 90 },
  crash: { touch: 'heavy', notes: [110, 70], noteMs: 160, noise: true },
} as const satisfies Record<string, CueDesign>;

export type Cue = keyof typeof CUES;
