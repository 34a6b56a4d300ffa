import { useImperativeHandle, useRef } from 'react';
import { Platform, ScrollView, TextInput } from 'react-native';
import { SPACE } from '../../styles/tokens.js';

/** A vertical ScrollView that keeps its focused field in view when the keyboard shortens it. */
export function ContentScrollView({ ref, ...props }) {
  const scrollRef = useRef(null);
  const scrollOffset = useRef(0);
  useImperativeHandle(ref, () => scrollRef.current, []);

  function revealFocusedField({ nativeEvent: { layout: viewport } }) {
    const field = TextInput.State.currentlyFocusedInput();
    // The callback does not run for a field outside the content, such as one in a footer.
    field?.measureLayout(scrollRef.current.getInnerViewRef(), (_left, top, _width, height) => {
      const minOffset = Math.min(top, top + height + SPACE.lg - viewport.height);
      if (scrollOffset.current < minOffset) scrollRef.current.scrollTo({ y: minOffset });
    });
  }

  function recordOffset({ nativeEvent }) {
    scrollOffset.current = nativeEvent.contentOffset.y;
  }

  // Android's scroll view reveals the field by itself.
  const iosProps = Platform.OS === 'ios' && {
    onLayout: revealFocusedField,
    onScroll: recordOffset,
  };
  return (
    <ScrollView
      ref={scrollRef}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      {...iosProps}
      {...props}
    />
  );
}
