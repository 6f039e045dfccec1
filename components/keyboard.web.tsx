// A browser moves a focused field clear of the keyboard by itself.
export { Fragment as KeyboardRoot } from "react";
export { View as AboveKeyboard, ScrollView as FormScroller } from "react-native";

/** Here "on-drag" would blur the search box at any scroll, even one that typing caused. */
export const LIST_KEYBOARD_DISMISSAL = "none";
