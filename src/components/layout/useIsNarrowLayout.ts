import { useWindowDimensions } from 'react-native';
import { breakpoints } from '../../theme';

/** True on the smallest phones, and on any phone whose text scale leaves as little room. */
export function useIsNarrowLayout(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < breakpoints.narrow;
}
