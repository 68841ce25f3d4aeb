import { useEffect, useRef, type RefObject } from 'react';
import { AccessibilityInfo, Platform, TextInput, type View } from 'react-native';

import { TRANSITION_MS } from '../styles/tokens';

/** A screen reader ignores a view that is still off screen. */
const FOCUS_DELAY_MS = 2 * TRANSITION_MS;

/** Among texts that appear together, such as the errors of a form, the first takes the focus. */
let pendingTimer: ReturnType<typeof setTimeout> | null = null;

/**
 * Moves VoiceOver and TalkBack to the `accessible` view that holds the returned ref, whenever its
 * `text` changes. While the user is typing, `text` is only announced.
 */
export const useScreenReaderFocus = (text: string | undefined): RefObject<View | null> => {
  const viewRef = useRef<View>(null);

  useEffect(() => {
    if (Platform.OS === 'web' || text === undefined || pendingTimer !== null) return;

    const timer = setTimeout(() => {
      pendingTimer = null;
      if (TextInput.State.currentlyFocusedInput()) AccessibilityInfo.announceForAccessibility(text);
      else if (viewRef.current) AccessibilityInfo.sendAccessibilityEvent(viewRef.current, 'focus');
    }, FOCUS_DELAY_MS);
    pendingTimer = timer;

    return () => {
      clearTimeout(timer);
      if (pendingTimer === timer) pendingTimer = null;
    };
  }, [text]);

  return viewRef;
};
