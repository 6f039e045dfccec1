import type { ReactElement } from "react";
import type { ScrollViewProps, ViewProps } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";

export { KeyboardProvider as KeyboardRoot } from "react-native-keyboard-controller";

export function AboveKeyboard(props: ViewProps): ReactElement {
  return <KeyboardAvoidingView behavior="padding" {...props} />;
}

/** Scrolling a list puts the keyboard away, so that it hides no search results. */
export const LIST_KEYBOARD_DISMISSAL: ScrollViewProps["keyboardDismissMode"] = "on-drag";

/** A phone presses any focused control with Space by itself. */
export const pressedBySpace = (_press: () => void): ViewProps => ({});
