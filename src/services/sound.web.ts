import type { Cue } from '../theme/cues';

// expo-audio drops the promise of a browser's play(), which turns a refusal into an uncaught error.
const players = new Map<Cue, HTMLAudioElement>();

const playerOf = (cue: Cue): HTMLAudioElement =>
  players.get(cue) ?? players.set(cue, new Audio(`/generated/sounds/${cue}.wav`)).get(cue)!;

export const loadSound = async (cue: Cue): Promise<void> => void playerOf(cue);

export async function playSound(cue: Cue): Promise<void> {
  const player = playerOf(cue);
  player.currentTime = 0;
  await player.play();
}
