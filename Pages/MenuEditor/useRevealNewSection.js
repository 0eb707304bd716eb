import { useEffect, useRef } from 'react';

/** When `sectionCount` rises by one, ends the search and scrolls to the new, last section. */
export function useRevealNewSection(sectionCount, listRef, setSearchText) {
  const previousCountRef = useRef(sectionCount);

  useEffect(() => {
    if (sectionCount === previousCountRef.current + 1) {
      setSearchText('');
      listRef.current.scrollToEnd();
    }
    previousCountRef.current = sectionCount;
  }, [listRef, sectionCount, setSearchText]);
}
