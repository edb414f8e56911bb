import { useWindowDimensions } from 'react-native';
import { useLargeText } from '../../hooks/useTextScale';
import { liveLook } from '../../theme/live';

export function useCramped(): boolean {
  const { height } = useWindowDimensions();
  return useLargeText() || height < liveLook.roomyHeight;
}
