import { type ReactElement, type TouchEvent, useRef } from "react";
import type { ViewProps } from "react-native";

import { usePullToSync } from "@/hooks/usePullToSync";

import { Spinner } from "../Spinner";

const FAR_ENOUGH = 80;
const FILL = { display: "flex", flexDirection: "column", flex: 1, minHeight: 0 } as const;

/** React Native's control does nothing in a browser. It is handed the scroll view as its child. */
export function PullToSync({ children }: ViewProps): ReactElement {
  const { enabled, refreshing, onRefresh } = usePullToSync();
  const startedAt = useRef(Infinity);
  const heightOf = (event: TouchEvent): number => event.changedTouches[0]?.clientY ?? NaN;
  function start(event: TouchEvent): void {
    const isAtTop = event.currentTarget.lastElementChild?.scrollTop === 0;
    startedAt.current = enabled && isAtTop ? heightOf(event) : Infinity;
  }
  return (
    <div
      style={FILL}
      onTouchStart={start}
      onTouchEnd={(event) => heightOf(event) - startedAt.current > FAR_ENOUGH && onRefresh()}
    >
      {refreshing && (
        <div>
          <Spinner label="Syncing" />
        </div>
      )}
      {children}
    </div>
  );
}
