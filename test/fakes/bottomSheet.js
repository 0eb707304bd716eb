// The mock that @gorhom/bottom-sheet ships shows a sheet's content even while it is closed.
import { useImperativeHandle, useState } from 'react';

export { ScrollView as BottomSheetScrollView } from 'react-native';

export function BottomSheetModalProvider({ children }) {
  return children;
}

export function BottomSheetModal({ ref, children }) {
  const [isOpen, setIsOpen] = useState(false);
  useImperativeHandle(ref, () => ({
    present: () => setIsOpen(true),
    dismiss: () => setIsOpen(false),
  }));
  return isOpen ? children : null;
}
