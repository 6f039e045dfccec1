import { getCalendars, getLocales } from "expo-localization";

import type { Conventions } from "@/domain/formats";

const EXPO_MONDAY = 2;

/** `US`, `SE`. */
export const deviceRegion = (): string | undefined => getLocales()[0].regionCode ?? undefined;

export function deviceConventions(): Conventions {
  const [locale] = getLocales();
  const [calendar] = getCalendars();
  return {
    languageTag: locale.languageTag,
    currencySymbol: locale.currencySymbol ?? "$",
    firstWeekday: (calendar.firstWeekday ?? EXPO_MONDAY) - 1,
    uses24Hours: calendar.uses24hourClock ?? true,
  };
}
