import {
  Accuracy,
  getCurrentPositionAsync,
  requestForegroundPermissionsAsync,
} from "expo-location";

import { Refusal } from "@/domain/edits";
import { roughly } from "@/domain/places/coordinates";
import type { Coordinates } from "@/domain/records";

const EXACT_WITHIN_METRES = 200;

export async function currentPosition(): Promise<Coordinates> {
  if (!(await requestForegroundPermissionsAsync()).granted) {
    throw new Refusal(
      "Shutterday may not use your position. Allow it in the device's settings, or type the coordinates.",
    );
  }
  // The permission sets how exact the answer is. This only allows satellites, which need no signal.
  const { latitude, longitude, accuracy } = (
    await getCurrentPositionAsync({ accuracy: Accuracy.High })
  ).coords;
  const position = { latitude, longitude };
  return (accuracy ?? Infinity) <= EXACT_WITHIN_METRES ? position : roughly(position);
}
