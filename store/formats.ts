import { createFormats, type Formats } from "@/domain/formats";
import { deviceConventions } from "@/services/deviceConventions";

import { planner } from "./planner";

const byCurrency = new Map<string | undefined, Formats>();

export function formatsFor(currency: string | undefined): Formats {
  const formats = byCurrency.get(currency) ?? createFormats(deviceConventions(), currency);
  byCurrency.set(currency, formats);
  return formats;
}

export const currentFormats = (): Formats => formatsFor(planner.state.getState().settings.currency);
