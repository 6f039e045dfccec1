import { sortedBy } from "@/utils/collections";
import { dotted, fold, sortKey } from "@/utils/text";

import type { Formats } from "../formats";
import { toHundredths } from "../money";
import type { Package, ShootType } from "../records";
import { listTypes, typeOf } from "../shoots/shootTypes";
import type { Studio } from "../studio";
import { durationInWords } from "../time";

const wentWithType = (studio: Studio, { typeId }: Package): boolean =>
  Boolean(studio.trash.get(typeId) ?? studio.purgedOwners.get(typeId));

/** Those of a type and its twins, cheapest first. */
export function packagesOf(studio: Studio, type: ShootType): Package[] {
  const own = studio.package
    .rows()
    .filter((each) => typeOf(studio, each).id === type.id && !wentWithType(studio, each));
  const byName = sortedBy(own, ({ name, id }) => sortKey(name) + id);
  return sortedBy(byName, ({ price }) => price);
}

export const packageNamed = (studio: Studio, type: ShootType, name: string): Package | undefined =>
  packagesOf(studio, type).find((each) => fold(each.name) === fold(name));

/** `£900 deposit · 8 h`. */
export function depositAndLength(
  { deposit, minutes }: Pick<Package, "deposit" | "minutes">,
  { money }: Formats,
): string {
  return dotted(
    deposit > 0 && `${money(toHundredths(deposit))} deposit`,
    minutes ? durationInWords(minutes) : "",
  );
}

export type PriceListLine = { type: ShootType } & (
  { shows: "type" | "addPackage" } | { shows: "package"; listed: Package }
);

/** Each type with its packages, and then the hidden types alone. */
export function priceListOf(studio: Studio): PriceListLine[] {
  return sortedBy(listTypes(studio), ({ hidden }) => (hidden ? 1 : 0)).flatMap(
    (type): PriceListLine[] => {
      if (type.hidden) return [{ type, shows: "type" }];
      return [
        { type, shows: "type" },
        ...packagesOf(studio, type).map((listed) => ({ type, shows: "package" as const, listed })),
        { type, shows: "addPackage" },
      ];
    },
  );
}
