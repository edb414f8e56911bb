import { speak, stop } from 'expo-speech';

let current: { end: () => void } | null = null;

export async function stopReading(): Promise<void> {
  if (!current) return;
  current.end();
  current = null;
  await stop();
}

/** Reads text in the device's own voice, in place of whatever is being read. Resolves when it ends or is stopped. */
export async function readAloud(text: string): Promise<void> {
  await stopReading();
  // A browser reports being stopped as an error, by when this promise has already resolved.
  return new Promise((resolve, reject) => {
    current = { end: resolve };
    speak(text, { language: 'en-US', onDone: resolve, onStopped: resolve, onError: reject });
  });
}
