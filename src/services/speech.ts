import { speak, stop } from 'expo-speech';

/** Reads text in the device's own voice. Resolves when it ends or is stopped. */
export const readAloud = (text: string): Promise<void> =>
  new Promise((resolve, reject) =>
    speak(text, { language: 'en-US', onDone: resolve, onStopped: resolve, onError: reject }),
  );

export const stopReading = stop;
