import { useStore } from "zustand";

import type { Formats } from "@/domain/formats";
import { currentZone } from "@/services/clock";
import { formatsFor } from "@/store/formats";

import { useSetting } from "./usePlanner";

export function useFormats(): Formats {
  return formatsFor(useSetting("currency"), useStore(currentZone));
}
