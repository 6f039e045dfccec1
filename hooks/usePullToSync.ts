import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { use, useState } from "react";

import { autoSync } from "@/store/planner";

import { useFlag, useSync } from "./useSync";

export function usePullToSync(): { enabled: boolean; refreshing: boolean; onRefresh(): void } {
  const [refreshing, setRefreshing] = useState(false);
  const isOnTab = use(BottomTabBarHeightContext) !== undefined;
  const [isOn, signedIn] = [useFlag("syncEnabled"), useSync("signedIn")];
  function onRefresh(): void {
    setRefreshing(true);
    void autoSync.now().then(() => setRefreshing(false));
  }
  return { enabled: isOnTab && isOn && signedIn, refreshing, onRefresh };
}
