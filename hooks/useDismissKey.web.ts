import { useEffect, useEffectEvent } from "react";

/** In a browser the key is Escape, and the focus goes back to where it was. */
export function useDismissKey(onDismiss: () => void): void {
  const dismiss = useEffectEvent(onDismiss);
  useEffect(() => {
    const opener = document.activeElement;
    function onKeyDown({ key }: KeyboardEvent): void {
      if (key !== "Escape") return;
      dismiss();
      if (opener instanceof HTMLElement) opener.focus();
    }
    document.addEventListener("keydown", onKeyDown);
    return () => document.removeEventListener("keydown", onKeyDown);
  }, []);
}
