// Screens that the first question does not need. They load as one piece, soon after Home.
export { HistoryScreen } from '../screens/history/HistoryScreen';
export { StatesScreen } from '../screens/home/StatesScreen';
export { AboutScreen } from '../screens/settings/AboutScreen';
export { SettingsScreen } from '../screens/settings/SettingsScreen';
export { ReadinessScreen } from '../screens/study/ReadinessScreen';
export { SavedScreen } from '../screens/study/SavedScreen';
export { SearchScreen } from '../screens/study/SearchScreen';
export { SignsScreen } from '../screens/study/SignsScreen';
export { StudyScreen } from '../screens/study/StudyScreen';
export { TopicsScreen } from '../screens/study/TopicsScreen';
export { UnlockOffer, UnlockScreen } from '../screens/unlock/UnlockScreen';
