import { createFormats, type Formats } from "@/domain/formats";
import { deviceConventions } from "@/services/deviceConventions";

import { useSetting } from "./usePlanner";

const byCurrency = new Map<string | undefined, Formats>();

function formatsFor(currency: string | undefined): Formats {
  const formats = byCurrency.get(currency) ?? createFormats(deviceConventions(), currency);
  byCurrency.set(currency, formats);
  return formats;
}

export function useFormats(): Formats {
  return formatsFor(useSetting("currency"));
}
