import { useRef } from 'react';
import { useWindowDimensions } from 'react-native';

/** Scrolls the Screen with `scrollRef`, once, so that the child with `onLayout` starts mid-screen. */
export function useScrollIntoView() {
  const scrollRef = useRef(null);
  const hasScrolled = useRef(false);
  const { height } = useWindowDimensions();

  function onLayout({ nativeEvent }) {
    if (hasScrolled.current) return;
    hasScrolled.current = true;
    scrollRef.current?.scrollTo({ y: Math.max(0, nativeEvent.layout.y - height / 3) });
  }

  return { scrollRef, onLayout };
}
