import { useCallback, useState } from 'react';

/**
 * The state of a sheet about one entry of a list. `target` outlives `isOpen`, so that the sheet
 * keeps its content while it slides away.
 */
export function useSheetTarget() {
  const [{ target, isOpen }, setState] = useState({ target: null, isOpen: false });
  const openSheet = useCallback((nextTarget) => setState({ target: nextTarget, isOpen: true }), []);
  const onClose = useCallback(() => setState((state) => ({ ...state, isOpen: false })), []);
  return { target, openSheet, sheetProps: { isOpen, onClose } };
}
