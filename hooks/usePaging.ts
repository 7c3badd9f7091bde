import { useRef, useState, type RefObject } from 'react';
import type { ScrollView, ScrollViewProps } from 'react-native';

/** Less than this left to scroll is only padding. */
const SLACK = 16;
const PAGE = 0.8;

interface Paging {
  scrollProps: ScrollViewProps & { ref: RefObject<ScrollView | null> };
  /** Shows the next page. Missing once the end is in view. */
  readOn?: () => void;
}

/** Lets a button page through a scroll view, for a child who would not think of scrolling. */
export function usePaging(): Paging {
  const ref = useRef<ScrollView>(null);
  const [visible, setVisible] = useState(Infinity);
  const [whole, setWhole] = useState(0);
  const [offset, setOffset] = useState(0);

  function readOn(): void {
    const y = Math.min(offset + visible * PAGE, whole - visible);
    setOffset(y);
    ref.current?.scrollTo({ y, animated: false });
  }

  return {
    scrollProps: {
      ref,
      scrollEventThrottle: 50,
      onLayout: ({ nativeEvent }) => setVisible(nativeEvent.layout.height),
      onContentSizeChange: (_, height) => setWhole(height),
      onScroll: ({ nativeEvent }) => setOffset(nativeEvent.contentOffset.y),
    },
    readOn: whole - offset - visible > SLACK ? readOn : undefined,
  };
}
