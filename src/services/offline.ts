/** Keeps a copy of the app for use with no network. A phone's app is already whole on the device. */
export const keepForOffline: () => Promise<void> = async () => undefined;
