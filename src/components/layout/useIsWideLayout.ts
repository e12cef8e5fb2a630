import { useWindowDimensions } from 'react-native';
import { breakpoints } from '../../theme';

export function useIsWideLayout(): boolean {
  return useWindowDimensions().width >= breakpoints.wide;
}
