import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { SurfaceContext } from '../cards/SurfaceContext';
import { ScreenFooter } from '../layout/ScreenFooter';
import { ScrollBody } from '../layout/ScrollBody';
import { SeparatorContext } from '../lists/SeparatorContext';
import { SheetHeader, type SheetHeaderProps } from './SheetHeader';

interface SheetContentProps extends SheetHeaderProps {
  isVisible: boolean;
  /** Pinned under the body and above the keyboard. */
  footer?: ReactNode;
  /** Pass false when a child scrolls by itself; the sheet then takes the full height. */
  isScrollable?: boolean;
  children?: ReactNode;
}

export type SheetProps = Omit<SheetContentProps, 'dragOffset'>;

function UnmemoizedSheetContent({
  footer,
  isScrollable = true,
  children,
  ...headerProps
}: SheetContentProps): ReactElement {
  return (
    <SurfaceContext value="card">
      <SeparatorContext value={false}>
        <SheetHeader {...headerProps} />
        {isScrollable ? (
          <ScrollBody
            alwaysBounceVertical={false}
            contentContainerStyle={Boolean(footer) && styles.aboveFooter}
          >
            {children}
          </ScrollBody>
        ) : (
          <View style={styles.staticBody}>{children}</View>
        )}
        <ScreenFooter>{footer}</ScreenFooter>
      </SeparatorContext>
    </SurfaceContext>
  );
}

/** Keeps its last visible props while sliding out, so a caller may clear its data on close. */
export const SheetContent = memo(UnmemoizedSheetContent, (_, nextProps) => !nextProps.isVisible);

const styles = StyleSheet.create({
  aboveFooter: { paddingBottom: spacing.sm },
  staticBody: { flex: 1, gap: spacing.cardGap, paddingHorizontal: spacing.gutter },
});
