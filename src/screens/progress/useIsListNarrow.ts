import { useWindowDimensions } from 'react-native';
import { useIsNarrowLayout } from '../../components/layout/useIsNarrowLayout';
import { useIsWideLayout } from '../../components/layout/useIsWideLayout';
import { progressSizes } from '../../theme';

/** True on the smallest phones, and in the list pane of the smallest wide windows. */
export function useIsListNarrow(): boolean {
  const isNarrow = useIsNarrowLayout();
  const isWide = useIsWideLayout();
  const { width, fontScale } = useWindowDimensions();
  return isWide ? width / fontScale < progressSizes.narrowListPaneBreakpoint : isNarrow;
}
