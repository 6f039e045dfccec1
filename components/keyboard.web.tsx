import type { DOMAttributes } from "react";

// A browser moves a focused field clear of the keyboard by itself.
export { Fragment as KeyboardRoot } from "react";
export { View as AboveKeyboard } from "react-native";

/** Here "on-drag" would blur the search box at any scroll, even one that typing caused. */
export const LIST_KEYBOARD_DISMISSAL = "none";

/** React Native for Web gives Space to buttons alone, not to radios and checkboxes. */
export function pressedBySpace(press: () => void): DOMAttributes<Element> {
  return {
    onKeyDown(event) {
      if (event.key !== " ") return;
      event.preventDefault();
      press();
    },
  };
}
