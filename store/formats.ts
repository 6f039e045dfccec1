import { createFormats, type Formats } from "@/domain/formats";
import { currentZone } from "@/services/clock";
import { deviceConventions } from "@/services/deviceConventions";

import { planner } from "./planner";

const made = new Map<string, Formats>();

/** Each zone gets its own, so that a time that was drawn in another is drawn again. */
export function formatsFor(currency: string | undefined, zone = currentZone.getState()): Formats {
  const key = `${zone} ${currency}`;
  const formats = made.get(key) ?? createFormats(deviceConventions(), currency);
  made.set(key, formats);
  return formats;
}

export const currentFormats = (): Formats => formatsFor(planner.state.getState().settings.currency);
