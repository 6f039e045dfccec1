import { type Light, lightAt, placeOf } from "@/domain/places/light";
import {
  goldenHourInWords,
  placeInWords,
  sunInBrief,
  sunInWords,
} from "@/domain/places/lightInWords";
import type { Day } from "@/domain/time";

import { useFormats } from "./useFormats";
import { useSetting } from "./usePlanner";

export interface LightQuery {
  day: Day;
  bookings: Parameters<typeof placeOf>[0];
}

interface LightInWords {
  light: Light;
  sun: string;
  sunInBrief: string;
  golden: string;
  where: string;
}

/** Undefined until a booking has coordinates, or Settings a home place. */
export function useLight({ day, bookings }: LightQuery): LightInWords | undefined {
  const formats = useFormats();
  const place = placeOf(bookings, useSetting("home"), day);
  const light = place && lightAt(place, day);
  return (
    light && {
      light,
      sun: sunInWords(light, formats),
      sunInBrief: sunInBrief(light, formats),
      golden: goldenHourInWords(light, formats),
      where: placeInWords(place, light),
    }
  );
}
