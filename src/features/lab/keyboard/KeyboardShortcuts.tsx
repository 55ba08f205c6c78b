/** React Native delivers no hardware key events outside a text input. */
export function KeyboardShortcuts(): null {
  return null;
}
