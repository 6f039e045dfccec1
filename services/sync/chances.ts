import { addNetworkStateListener } from "expo-network";
import { AppState } from "react-native";

/** Calls back when the app returns to the foreground, and when the network returns. */
export function onChanceToSync(callback: () => void): void {
  AppState.addEventListener("change", (state) => state === "active" && callback());
  addNetworkStateListener(({ isConnected }) => isConnected && callback());
}
