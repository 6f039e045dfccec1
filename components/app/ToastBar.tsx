import { type ReactElement, useEffect, useState } from "react";
import { StyleSheet } from "react-native";
import Animated from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useStore } from "zustand";

import { oppositeOf, radius, size, space } from "@/constants/theme";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useFadeIn } from "@/hooks/useFadeIn";
import { PaletteContext, usePalette } from "@/hooks/usePalette";
import { dismissToast, type Toast, toasts } from "@/store/toasts";

import { AboveKeyboard } from "../keyboard";
import { LinkButton } from "../LinkButton";
import { Txt } from "../Txt";

const ARMED_AFTER = 400;
const SHOWN_FOR = 7000;

function Message({ toast }: { toast: Toast }): ReactElement {
  const { message, action } = toast;
  const palette = oppositeOf(usePalette());
  const marginBottom = useSafeAreaInsets().bottom + size.tabBar + space.sm;
  useAnnouncement(message);
  // It may appear under the finger, where the second half of a double tap would undo the first.
  const [armed, setArmed] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setArmed(true), ARMED_AFTER);
    return () => clearTimeout(timer);
  }, []);
  useEffect(() => {
    const timer = setTimeout(() => dismissToast(toast), SHOWN_FOR);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <Animated.View
      style={[
        styles.toast,
        { backgroundColor: palette.card, marginBottom },
        !(armed && action) && styles.untouchable,
        useFadeIn(),
      ]}
    >
      <PaletteContext value={palette}>
        <Txt variant="caption" fill style={styles.message}>
          {message}
        </Txt>
        {action && (
          <LinkButton
            tight
            label={action.label}
            onPress={() => {
              dismissToast(toast);
              action.run();
            }}
          />
        )}
      </PaletteContext>
    </Animated.View>
  );
}

export function ToastBar(): ReactElement {
  const { current, serial } = useStore(toasts);
  return (
    <AboveKeyboard role="status" style={styles.stage}>
      {current && <Message key={serial} toast={current} />}
    </AboveKeyboard>
  );
}

const styles = StyleSheet.create({
  stage: {
    ...StyleSheet.absoluteFill,
    justifyContent: "flex-end",
    alignItems: "center",
    paddingHorizontal: space.gutter,
    pointerEvents: "box-none",
  },
  toast: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    width: "100%",
    maxWidth: size.sheetWidth,
    paddingHorizontal: space.md,
    borderRadius: radius.input,
  },
  untouchable: { pointerEvents: "none" },
  message: { paddingVertical: 14 },
});
