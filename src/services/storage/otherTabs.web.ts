export function onOtherTabWrite(listener: () => void): void {
  // One change can touch several keys, so their events are heard as one.
  let pending: ReturnType<typeof setTimeout> | undefined;
  window.addEventListener('storage', () => {
    clearTimeout(pending);
    pending = setTimeout(listener, 20);
  });
}
