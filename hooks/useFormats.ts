import type { Formats } from "@/domain/formats";
import { formatsFor } from "@/store/formats";

import { useSetting } from "./usePlanner";

export function useFormats(): Formats {
  return formatsFor(useSetting("currency"));
}
