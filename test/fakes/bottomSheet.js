// The mock that @gorhom/bottom-sheet ships shows a sheet's content even while it is closed.
import { createContext, use, useImperativeHandle, useState } from 'react';

export { ScrollView as BottomSheetScrollView } from 'react-native';

const ModalContext = createContext(null);

export const useBottomSheetModal = () => use(ModalContext);

export function BottomSheetModalProvider({ children }) {
  return children;
}

export function BottomSheetModal({ ref, containerComponent: Container, onDismiss, children }) {
  const [isOpen, setIsOpen] = useState(false);
  const methods = {
    present: () => setIsOpen(true),
    dismiss() {
      setIsOpen(false);
      // The library reports it after its animation.
      queueMicrotask(onDismiss);
    },
  };
  useImperativeHandle(ref, () => methods);
  if (!isOpen) return null;

  return (
    <ModalContext value={methods}>
      <Container>{children}</Container>
    </ModalContext>
  );
}
