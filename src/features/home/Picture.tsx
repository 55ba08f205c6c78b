import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { PICTURES } from './pictures';

/** Decorative: the card's text names the destination. */
export function Picture({ name }: { readonly name: keyof typeof PICTURES }): ReactElement {
  return (
    <View aria-hidden style={styles.frame}>
      <Image source={PICTURES[name]} resizeMode="cover" style={styles.image} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: '100%', aspectRatio: 1.75 },
  image: { width: '100%', height: '100%' },
});
