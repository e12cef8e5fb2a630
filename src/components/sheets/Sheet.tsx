import { createContext, useContext, useEffect, useState, type ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { durations } from '../../theme';
import { QueuedModal } from './QueuedModal';
import type { SheetProps } from './SheetContent';
import { SheetPanel } from './SheetPanel';

// A closing sheet freezes its children's props, so a nested sheet is closed through context.
const ParentVisibilityContext = createContext(true);

/**
 * Sibling sheets appear one after another, so one event may close a sheet and open the next.
 * To show a sheet on top of an open one, render it among that sheet's children.
 */
export function Sheet(props: SheetProps): ReactElement | null {
  const { title, onClose } = props;
  const isParentVisible = useContext(ParentVisibilityContext);
  const isVisible = isParentVisible && props.isVisible;
  const [isOnScreen, setIsOnScreen] = useState(false);
  // UIKit can ignore a dismissal that overlaps another, so a nested sheet exits before its parent.
  const exitDuration = useReducedMotion() || !isParentVisible ? 0 : durations.sheet;
  const isExiting = isOnScreen && !isVisible;

  useEffect(() => {
    if (!isExiting) {
      return undefined;
    }
    const timeout = setTimeout(() => setIsOnScreen(false), exitDuration);
    return () => clearTimeout(timeout);
  }, [isExiting, exitDuration]);

  if (!isVisible && !isOnScreen) {
    return null;
  }
  return (
    <QueuedModal label={title} onShow={() => setIsOnScreen(true)} onRequestClose={() => onClose()}>
      <ParentVisibilityContext value={isVisible}>
        <SheetPanel {...props} isVisible={isVisible} />
      </ParentVisibilityContext>
    </QueuedModal>
  );
}
