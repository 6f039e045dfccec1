import { AppState } from "react-native";

/**
 * Calls back at what may be the app's last moment, until the result is called. An iPhone's app is
 * only "inactive" in the switcher, where it can be swiped away.
 */
export function onLeavingApp(callback: () => void): () => void {
  const listener = AppState.addEventListener("change", (state) => state !== "active" && callback());
  return () => listener.remove();
}
