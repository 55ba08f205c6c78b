import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

interface BackdropProps {
  readonly color: string;
  readonly onPress?: () => void;
}

/** Fills a modal behind its content. It is not a Pressable, which would take the modal's initial focus. */
export function Backdrop({ color, onPress }: BackdropProps): ReactElement {
  return (
    <View
      aria-hidden
      onStartShouldSetResponder={() => true}
      onResponderRelease={(event) => {
        // Suppresses the browser's emulated click on the control underneath.
        event.preventDefault();
        onPress?.();
      }}
      style={[StyleSheet.absoluteFill, { backgroundColor: color }]}
    />
  );
}
