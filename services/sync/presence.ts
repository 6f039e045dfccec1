import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from "expo-network";
import { AppState } from "react-native";
import { createStore } from "zustand/vanilla";

/** A device counts as online until it knows better. */
export const presence = createStore(() => ({ inFront: true, online: true }));

const noteNetwork = ({ isConnected }: NetworkState): void =>
  presence.setState({ online: isConnected !== false });

// An iPhone is "inactive" under its own dialogs, and has not left then.
const noteAppState = (state: string): void =>
  presence.setState({ inFront: state !== "background" });

/** Called once. Resolves when the network's state is known. */
export async function watchPresence(): Promise<void> {
  noteAppState(AppState.currentState ?? "");
  AppState.addEventListener("change", noteAppState);
  addNetworkStateListener(noteNetwork);
  noteNetwork(await getNetworkStateAsync());
}
