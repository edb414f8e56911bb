// Everything that needs Reanimated or gesture-handler. It is one piece, because code that two deferred pieces
// share moves into the first load.
export { DuelPlayScreen } from '../screens/duel/play/DuelPlayScreen';
export { DuelResultsScreen } from '../screens/duel/results/DuelResultsScreen';
export { DuelSetupScreen } from '../screens/duel/setup/DuelSetupScreen';
export { HostScreen } from '../screens/live/HostScreen';
export { JoinScreen } from '../screens/live/JoinScreen';
export { RoomScreen } from '../screens/live/RoomScreen';
