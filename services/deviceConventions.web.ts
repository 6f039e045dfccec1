import currencyByCountry from "country-to-currency";

import type { Conventions } from "@/domain/formats";

/** Firefox has no week info. */
type WeekAwareLocale = Intl.Locale & { getWeekInfo?: () => { firstDay: number } };

const MONDAY = 1;

/** Browsers name no currency, so it comes from the language's region. */
function currencySymbolOf(locale: Intl.Locale): string {
  const currencies: Record<string, string> = currencyByCountry;
  const currency = currencies[deviceRegion() ?? ""] ?? "USD";
  const parts = new Intl.NumberFormat(locale.baseName, {
    style: "currency",
    currency,
    currencyDisplay: "narrowSymbol",
  }).formatToParts(0);
  return parts.find((part) => part.type === "currency")?.value ?? currency;
}

export const deviceRegion = (): string | undefined =>
  new Intl.Locale(new Intl.DateTimeFormat().resolvedOptions().locale).maximize().region;

export function deviceConventions(): Conventions {
  const clock = new Intl.DateTimeFormat(undefined, { hour: "numeric" }).resolvedOptions();
  const locale: WeekAwareLocale = new Intl.Locale(clock.locale);
  return {
    languageTag: locale.baseName,
    currencySymbol: currencySymbolOf(locale),
    firstWeekday: (locale.getWeekInfo?.().firstDay ?? MONDAY) % 7,
    uses24Hours: !clock.hour12,
  };
}
