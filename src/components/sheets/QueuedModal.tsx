import {
  createContext,
  useContext,
  useLayoutEffect,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Keyboard, Modal } from 'react-native';
import { createModalQueue, rootModalQueue } from './modalQueue';

interface QueuedModalProps {
  label: string;
  onShow: () => void;
  onRequestClose: () => void;
  children: ReactNode;
}

// UIKit finishes even an unanimated dismissal asynchronously, and an unmounted Modal emits no event.
const NATIVE_DISMISSAL_MS = 100;

const ModalQueueContext = createContext(rootModalQueue);

/** A transparent modal that is presented once its earlier siblings have been dismissed. */
export function QueuedModal({
  label,
  onShow,
  onRequestClose,
  children,
}: QueuedModalProps): ReactElement | null {
  const queue = useContext(ModalQueueContext);
  const [childQueue] = useState(createModalQueue);
  const [canPresent, setCanPresent] = useState(false);
  const wasShown = useRef(false);

  useLayoutEffect(() => {
    const dequeue = queue.enqueue(() => {
      // A KeyboardAvoidingView ignores a keyboard that opened before it mounted.
      Keyboard.dismiss();
      setCanPresent(true);
    });
    return () => {
      if (wasShown.current) {
        setTimeout(dequeue, NATIVE_DISMISSAL_MS);
      } else {
        dequeue();
      }
    };
  }, [queue]);

  if (!canPresent) {
    return null;
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      animationType="none"
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onRequestClose}
      onShow={() => {
        wasShown.current = true;
        onShow();
      }}
    >
      <ModalQueueContext value={childQueue}>{children}</ModalQueueContext>
    </Modal>
  );
}
