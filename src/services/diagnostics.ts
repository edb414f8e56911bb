const KEPT = 20;
const entries: string[] = [];

/** Notes an error on the device. Nothing is sent anywhere unless the user shares it. */
export function report(where: string, error: unknown): void {
  console.warn(where, error);
  entries.push(`${new Date().toISOString()} ${where}: ${String(error)}`);
  if (entries.length > KEPT) entries.shift();
}

export const diagnosticsText = (installId: string): string => [`Install ${installId}`, ...entries].join('\n');
