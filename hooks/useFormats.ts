import { createFormats, type Formats } from "@/domain/formats";
import { deviceConventions } from "@/services/deviceConventions";

const formats = createFormats(deviceConventions());

export function useFormats(): Formats {
  return formats;
}
