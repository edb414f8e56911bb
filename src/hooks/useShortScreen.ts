import { useWindowDimensions } from 'react-native';
import { SHORT_SCREEN } from '../theme';

export const useShortScreen = (): boolean => useWindowDimensions().height < SHORT_SCREEN;
