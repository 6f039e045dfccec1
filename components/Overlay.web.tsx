import { type ReactElement, useEffect } from "react";
import { Modal } from "react-native";

import { countOverlay } from "@/store/overlays";

import type { OverlayProps } from "./Overlay";

/** In the browser, `Modal` keeps the focus inside, gives it back, and closes on Escape. */
export function Overlay({ label, onDismiss, children }: OverlayProps): ReactElement {
  useEffect(countOverlay, []);
  return (
    <Modal transparent aria-label={label} onRequestClose={onDismiss}>
      {children}
    </Modal>
  );
}
