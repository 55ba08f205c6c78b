import { useEffect, useRef, type ReactElement } from 'react';
import {
  Keyboard,
  ScrollView,
  TextInput,
  type ScrollViewInstance,
  type ScrollViewProps,
  type ViewInstance,
} from 'react-native';
import { spacing } from './theme';

/** Scrolls to the focused input when a phone's keyboard has opened. iOS does not when the keyboard shrinks the view. */
export function FormScrollView(props: ScrollViewProps): ReactElement {
  const scrollRef = useRef<ScrollViewInstance>(null);
  const contentRef = useRef<ViewInstance>(null);
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      if (!contentRef.current) return;
      TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (_x, y) =>
        scrollRef.current?.scrollTo({ y: Math.max(0, y - spacing.xxl) }),
      );
    });
    return () => subscription.remove();
  }, []);
  return <ScrollView {...props} ref={scrollRef} innerViewRef={contentRef} keyboardShouldPersistTaps="handled" />;
}
