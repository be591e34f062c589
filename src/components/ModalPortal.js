import { createContext, useContext, useEffect } from 'react';
import { Portal } from 'react-native-paper';

// The state setter of the enclosing Screen's count of open sheets and dialogs.
export const ModalCountContext = createContext(null);

// A Portal that hides its screen from screen readers while it is open. Android has no modal flag.
export function ModalPortal({ isOpen = true, children }) {
  const setModalCount = useContext(ModalCountContext);

  useEffect(() => {
    if (!isOpen || !setModalCount) return undefined;
    setModalCount((count) => count + 1);
    return () => setModalCount((count) => count - 1);
  }, [isOpen, setModalCount]);

  return <Portal>{children}</Portal>;
}
