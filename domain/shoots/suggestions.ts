import { oncePer } from "@/utils/collections";
import { matches, termsOf } from "@/utils/search";
import { fold } from "@/utils/text";

import type { Shoot } from "../records";
import type { Studio } from "../studio";
import { shootsIn } from "./shootList";
import { locationText } from "./shootSearch";
import { shootsOfType } from "./shootTypes";
import { isActive } from "./status";

const MOST_PLACES = 3;

const foldedLocation = oncePer((shoot: Shoot) => fold(shoot.location ?? ""));

/** For each earlier place that matches what is typed, the last shoot there. */
export function placesLike(studio: Studio, typed: string): Shoot[] {
  const terms = termsOf(typed);
  const places = new Map<string, Shoot>();
  for (const shoot of terms.length > 0 ? shootsIn(studio).reverse() : []) {
    if (!matches(terms, locationText(shoot))) continue;
    const name = foldedLocation(shoot);
    const later = places.get(name);
    if (!later) places.set(name, shoot);
    else if (!later.coordinates && shoot.coordinates)
      places.set(name, { ...later, coordinates: shoot.coordinates });
  }
  const exact = places.get(fold(typed.trim()));
  return exact ? [exact] : [...places.values()].slice(0, MOST_PLACES);
}

/** The priced shoot of this type that was booked last. A mini-session's price is no guide. */
export function lastOfType(studio: Studio, typeId: string): Shoot | undefined {
  const age = ({ createdAt, updatedAt, date }: Shoot): string => (createdAt ?? updatedAt) + date;
  return shootsOfType(studio, typeId)
    .filter((shoot) => isActive(shoot) && shoot.price > 0 && !shoot.miniDayId)
    .reduce<Shoot | undefined>(
      (last, shoot) => (last && age(last) > age(shoot) ? last : shoot),
      undefined,
    );
}
