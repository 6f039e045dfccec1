import type { ReactElement } from "react";
import { Modal } from "react-native";

import { useOverlay } from "@/hooks/useOverlay";

import type { OverlayProps } from "./Overlay";

/** In the browser, `Modal` keeps the focus inside, gives it back, and closes on Escape. */
export function Overlay({ label, onDismiss, children }: OverlayProps): ReactElement {
  const { covered } = useOverlay();
  return (
    <Modal transparent aria-label={label} aria-hidden={covered} onRequestClose={onDismiss}>
      {children}
    </Modal>
  );
}
