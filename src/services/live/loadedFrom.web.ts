export const loadedFrom = (): string => window.location.origin;
