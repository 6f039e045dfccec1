import {
  Accuracy,
  getCurrentPositionAsync,
  requestForegroundPermissionsAsync,
} from "expo-location";

import { Refusal } from "@/domain/edits";
import type { Coordinates } from "@/domain/records";

export async function currentPosition(): Promise<Coordinates> {
  if (!(await requestForegroundPermissionsAsync()).granted) {
    throw new Refusal(
      "Shutterday may not use your position. Allow it in the device's settings, or type the coordinates.",
    );
  }
  // High accuracy uses satellites, which need no signal.
  return (await getCurrentPositionAsync({ accuracy: Accuracy.High })).coords;
}
