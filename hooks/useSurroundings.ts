import type { Surroundings } from "@/domain/describe";

import { useToday } from "./useClock";
import { useFormats } from "./useFormats";
import { useStudio } from "./usePlanner";

export function useSurroundings(): Surroundings {
  return { studio: useStudio(), formats: useFormats(), today: useToday() };
}
