import { useWindowDimensions } from 'react-native';
import { useTextScale } from './useTextScale';

const SHORT_SCREEN_POINTS = 640;

/** Whether controls and a face have to compete for the height. */
export function useShortScreen(): boolean {
  return useWindowDimensions().height / useTextScale() < SHORT_SCREEN_POINTS;
}
