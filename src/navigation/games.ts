// Everything that needs Reanimated or gesture-handler. It is one piece, because code that two deferred pieces
// share moves into the first load.
export {};
