import { type ReactNode, useEffect } from "react";

import { doubleTaps, type TouchPoint } from "@/utils/doubleTap";

function pointOf(event: MouseEvent): TouchPoint {
  return { x: event.clientX, y: event.clientY, at: event.timeStamp };
}

function isStray(event: MouseEvent, clickCount?: number): boolean {
  const { target } = event;
  return target instanceof Node && !doubleTaps.admits({ ...pointOf(event), target, clickCount });
}

function stopStrayTaps(): () => void {
  const listening = new AbortController();
  const first = { capture: true, signal: listening.signal };
  let [byMouse, stray] = [true, false];

  function onPointerDown(event: PointerEvent): void {
    byMouse = event.pointerType === "mouse";
    stray = !byMouse && isStray(event);
  }
  function stopIfStray(event: MouseEvent): void {
    // A click that a key made has no count.
    if (!stray || event.detail === 0) return;
    event.preventDefault();
    event.stopPropagation();
  }
  function onMouseDown(event: MouseEvent): void {
    if (byMouse) stray = isStray(event, event.detail);
    stopIfStray(event);
  }

  window.addEventListener("pointerdown", onPointerDown, first);
  window.addEventListener("pointerup", (event) => doubleTaps.lift(pointOf(event)), first);
  // Not prevented, so that the finger can still scroll.
  window.addEventListener("touchstart", (event) => stray && event.stopPropagation(), first);
  window.addEventListener("mousedown", onMouseDown, first);
  window.addEventListener("click", stopIfStray, first);
  return () => listening.abort();
}

/** A browser presses on a click, whichever view took the touch, so the window is watched instead. */
export function DoubleTapGuard({ children }: { children: ReactNode }): ReactNode {
  useEffect(() => stopStrayTaps(), []);
  return children;
}
