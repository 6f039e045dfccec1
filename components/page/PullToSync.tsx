import type { ReactElement } from "react";
import { Platform, RefreshControl, type ViewProps } from "react-native";

import { usePalette } from "@/hooks/usePalette";
import { usePullToSync } from "@/hooks/usePullToSync";

/** A scroll view's `refreshControl`. On Android it is handed the scroll view as its child. */
export function PullToSync(props: ViewProps): ReactElement | null {
  const { link, card } = usePalette();
  const pull = usePullToSync();
  // Only Android knows `enabled`.
  if (!pull.enabled && Platform.OS === "ios") return null;
  return (
    <RefreshControl
      {...props}
      {...pull}
      tintColor={link}
      colors={[link]}
      progressBackgroundColor={card}
    />
  );
}
