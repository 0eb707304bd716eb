import { useEffect, useState } from 'react';
import { useAdapters } from '../context/RuntimeContext';

export const SEARCH_DEBOUNCE_MS = 250;

/** Returns `text` once typing has paused. */
export function useDebouncedText(text) {
  const { clock } = useAdapters();
  const [debouncedText, setDebouncedText] = useState(text);
  useEffect(() => clock.schedule(() => setDebouncedText(text), SEARCH_DEBOUNCE_MS), [clock, text]);
  return debouncedText;
}
