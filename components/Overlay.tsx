import { type ReactElement, type ReactNode, useLayoutEffect } from "react";
import { Keyboard, StyleSheet } from "react-native";
import { Portal } from "react-native-paper";
import Animated, { FadeOut } from "react-native-reanimated";

import { useDismissKey } from "@/hooks/useDismissKey";
import { useOverlay } from "@/hooks/useOverlay";

export interface OverlayProps {
  label: string;
  onDismiss(): void;
  children: ReactNode;
}

/**
 * The layer for sheets and dialogs. It is no native modal, since iOS can't show one of those while
 * another closes, and toasts would lie beneath it. Its children are outside their screen's contexts.
 */
export function Overlay({ label, onDismiss, children }: OverlayProps): ReactElement {
  const { covered } = useOverlay();
  // Before the portal mounts its children, one of which may want the keyboard.
  useLayoutEffect(() => Keyboard.dismiss(), []);
  useDismissKey(onDismiss);

  return (
    <Portal>
      <Animated.View
        role="dialog"
        aria-modal
        aria-label={label}
        aria-hidden={covered}
        onAccessibilityEscape={onDismiss}
        exiting={FadeOut.duration(120)}
        style={StyleSheet.absoluteFill}
      >
        {children}
      </Animated.View>
    </Portal>
  );
}
