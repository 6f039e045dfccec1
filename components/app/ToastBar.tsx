import { type ReactElement, useEffect, useId, useLayoutEffect } from "react";
import { StyleSheet, View } from "react-native";
import { Snackbar } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useStore } from "zustand";

import { lettering, radius, size, space, TIGHT_SCALE } from "@/constants/theme";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { raiseLayer, sheets } from "@/store/overlays";
import { dismissToast, type Toast, toasts } from "@/store/toasts";

import { AboveKeyboard } from "../keyboard";

const SHOWN_FOR = 7000;

function ToastBar(): ReactElement {
  const { current: toast, serial } = useStore(toasts);
  const action = toast?.action;
  const pointerEvents = action ? "box-none" : "none";
  return (
    <View role="status" pointerEvents={pointerEvents} style={styles.place}>
      {toast && (
        <Snackbar
          key={serial}
          visible
          elevation={0}
          // `Lifetime` times and announces it, once, however often it moves between page and sheet.
          duration={Infinity}
          accessibilityLiveRegion={undefined}
          pointerEvents={pointerEvents}
          action={
            action && {
              label: action.label,
              accessibilityLabel: action.label,
              onPress: () => action.run(),
              maxFontSizeMultiplier: TIGHT_SCALE,
              contentStyle: styles.action,
              labelStyle: lettering.strong,
            }
          }
          onDismiss={() => dismissToast(toast)}
          wrapperStyle={styles.inFlow}
          style={styles.bar}
        >
          {toast.message}
        </Snackbar>
      )}
    </View>
  );
}

function Lifetime({ toast }: { toast: Toast }): null {
  useAnnouncement(toast.message);
  useEffect(() => {
    const timer = setTimeout(() => dismissToast(toast), SHOWN_FOR);
    return () => clearTimeout(timer);
  }, [toast]);
  return null;
}

/** The toast's place above the tab bar, while no sheet is open. */
export function PageToast(): ReactElement {
  const { current, serial } = useStore(toasts);
  const inFront = useStore(sheets, ({ ids }) => ids.length === 0);
  const height = useSafeAreaInsets().bottom + size.tabBar;
  return (
    <AboveKeyboard style={styles.stage}>
      {current && <Lifetime key={serial} toast={current} />}
      {inFront && <ToastBar />}
      <View style={[styles.clearance, { height }]} />
    </AboveKeyboard>
  );
}

/** Its place on the top sheet's upper edge, where it hides nothing and the focus can reach it. */
export function SheetToast(): ReactElement | null {
  const id = useId();
  useLayoutEffect(() => raiseLayer(sheets, id), [id]);
  return useStore(sheets, ({ ids }) => ids.at(-1) === id) ? <ToastBar /> : null;
}

const styles = StyleSheet.create({
  stage: {
    ...StyleSheet.absoluteFill,
    justifyContent: "flex-end",
    alignItems: "center",
    pointerEvents: "box-none",
  },
  clearance: { pointerEvents: "none" },
  place: { width: "100%", maxWidth: size.sheetWidth },
  inFlow: { position: "relative", paddingBottom: space.sm, paddingHorizontal: space.gutter },
  bar: { margin: 0, borderRadius: radius.input },
  action: { minHeight: size.target },
});
