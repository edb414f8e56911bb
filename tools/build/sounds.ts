import { seeded } from '../../src/rules/random';
import { CUES, type CueDesign } from '../../src/theme/cues';
import { PHONE, WEB, write } from './files';

const RATE = 22050;
const RING_SECONDS = 0.16;
const LOUDNESS = 0.3;

/** Each note is a soft bell: a sine and its octave, with a quick attack and a decay that rings into the next note. */
function synthesize({ notes, noteMs, noise }: CueDesign): Int16Array {
  const step = noteMs / 1000;
  const random = seeded(1);
  return Int16Array.from({ length: Math.ceil(RATE * (notes.length * step + RING_SECONDS)) }, (_, sample) => {
    let level = 0;
    for (const [index, pitch] of notes.entries()) {
      const t = sample / RATE - index * step;
      if (t < 0) break;
      const wave =
        Math.sin(2 * Math.PI * pitch * t) + 0.25 * Math.sin(4 * Math.PI * pitch * t) + (noise ? 2 * random() - 1 : 0);
      level += wave * Math.min(1, t / 0.004) * Math.exp((-5 * t) / (step + RING_SECONDS));
    }
    return 0x7fff * Math.tanh(level * LOUDNESS);
  });
}

/** 16-bit mono PCM. */
function wav(samples: Int16Array): Buffer {
  const header = Buffer.alloc(44);
  header.write('RIFF....WAVEfmt ');
  header.write('data', 36);
  const words = {
    4: 36 + samples.byteLength,
    16: 16,
    20: 0x10001,
    24: RATE,
    28: RATE * 2,
    32: 0x100002,
    40: samples.byteLength,
  };
  for (const [offset, value] of Object.entries(words)) header.writeUInt32LE(value, Number(offset));
  return Buffer.concat([header, Buffer.from(samples.buffer)]);
}

export function buildSounds(): void {
  for (const [name, cue] of Object.entries(CUES)) {
    for (const folder of [PHONE, WEB]) write(`${folder}/sounds/${name}.wav`, wav(synthesize(cue)));
  }
}
