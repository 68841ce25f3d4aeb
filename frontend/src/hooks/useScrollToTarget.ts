import { useEffect, useRef, useState } from 'react';
import { Keyboard, type View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';

/**
 * Scrolls a screen to the view that holds `targetRef` after the next render, such as its first
 * error. `contentRef` goes on an ancestor of the target near the top of the screen.
 */
export const useScrollToTarget = () => {
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);
  const targetRef = useRef<View>(null);
  const [requestCount, setRequestCount] = useState(0);
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    if (requestCount === 0 || contentRef.current === null) return;
    targetRef.current?.measureLayout(contentRef.current, (_x, y) =>
      scrollRef.current?.scrollTo({ y, animated: !isMotionReduced })
    );
  }, [requestCount, isMotionReduced]);

  const scrollToTarget = () => {
    Keyboard.dismiss();
    setRequestCount(count => count + 1);
  };

  return { scrollRef, contentRef, targetRef, requestCount, scrollToTarget };
};
