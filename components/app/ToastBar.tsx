import { type ReactElement, useEffect } from "react";
import { AccessibilityInfo, StyleSheet } from "react-native";
import { Snackbar } from "react-native-paper";
import { useStore } from "zustand";

import { radius, size, space } from "@/constants/theme";
import { dismissToast, toasts } from "@/store/toasts";

import { AboveKeyboard } from "../keyboard";

const SHOWN_FOR = 7000;

export function ToastBar(): ReactElement {
  const { current: toast, serial } = useStore(toasts);
  useEffect(() => {
    if (toast) AccessibilityInfo.announceForAccessibility(toast.message);
  }, [toast]);

  return (
    <AboveKeyboard role="status" style={styles.stage}>
      {toast && (
        <Snackbar
          key={serial}
          visible
          elevation={0}
          duration={SHOWN_FOR}
          onDismiss={() => dismissToast(toast)}
          action={
            toast.action && {
              label: toast.action.label,
              onPress: toast.action.run,
              contentStyle: styles.action,
            }
          }
          wrapperStyle={styles.wrapper}
          style={styles.toast}
        >
          {toast.message}
        </Snackbar>
      )}
    </AboveKeyboard>
  );
}

const styles = StyleSheet.create({
  stage: {
    ...StyleSheet.absoluteFill,
    justifyContent: "flex-end",
    alignItems: "center",
    pointerEvents: "box-none",
  },
  wrapper: { position: "relative", maxWidth: size.sheetWidth, marginBottom: size.tabBar },
  toast: { borderRadius: radius.input, marginHorizontal: space.gutter },
  action: { minHeight: size.target },
});
