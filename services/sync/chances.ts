import { addNetworkStateListener } from "expo-network";
import { AppState } from "react-native";

/** So that a tablet left open shows what was booked on the phone. */
const WHILE_OPEN = 60_000;

/** Calls back on a return to the foreground or the network. */
export function onChanceToSync(callback: () => void): void {
  AppState.addEventListener("change", (state) => state === "active" && callback());
  addNetworkStateListener(({ isConnected }) => isConnected && callback());
}

export function nowAndThenWhileInFront(callback: () => void): void {
  setInterval(() => AppState.currentState === "active" && callback(), WHILE_OPEN);
}
