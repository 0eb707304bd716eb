import { useEffect, useRef } from 'react';

/** Scrolls to the end of the list, where a new section is, when `sectionCount` rises by one. */
export function useScrollToNewSection(listRef, sectionCount) {
  const previousCountRef = useRef(sectionCount);

  useEffect(() => {
    if (sectionCount === previousCountRef.current + 1) listRef.current.scrollToEnd();
    previousCountRef.current = sectionCount;
  }, [listRef, sectionCount]);
}
