import type { ReactElement, Ref } from "react";
import type { ScrollViewProps } from "react-native";
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from "react-native-keyboard-controller";

/** Leaves room under a focused field for its error. */
const CLEARANCE = 64;

export interface FormScrollerProps extends ScrollViewProps {
  ref?: Ref<KeyboardAwareScrollViewRef>;
}

export type FormScrollerHandle = KeyboardAwareScrollViewRef;

export function FormScroller(props: FormScrollerProps): ReactElement {
  return (
    <KeyboardAwareScrollView
      bottomOffset={CLEARANCE}
      keyboardDismissMode="interactive"
      {...props}
    />
  );
}
