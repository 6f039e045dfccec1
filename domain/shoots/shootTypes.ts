import { groupBy, oncePer, sortedBy } from "@/utils/collections";
import type { Table } from "@/utils/table";
import { sortKey } from "@/utils/text";

import { BUILT_IN_TYPES, OTHER_TYPE } from "../builtIns";
import { pointingBy } from "../kinds/pointers";
import type { Shoot, ShootType } from "../records";
import type { Studio } from "../studio";

export const typeKey = (name: string): string => name.trim().normalize().toLowerCase();

function placeInList({ id, name }: ShootType): string {
  const builtIn = BUILT_IN_TYPES.findIndex((type) => type.id === id);
  return builtIn >= 0 ? `0${builtIn}` : `1${sortKey(name)}\0${id}`;
}

// Two devices can each add "Newborn". Such twins show as one, and the first stands for them all.
const catalogue = oncePer((table: Table<ShootType>) => {
  const byName = groupBy(sortedBy(table.rows(), placeInList), ({ name }) => typeKey(name));
  const byId = new Map(
    [...byName.values()].flatMap((twins) => twins.map(({ id }) => [id, twins] as const)),
  );
  return { byName, byId };
});

/** Built-in types first, then the user's in alphabetical order. */
export function listTypes(studio: Studio): ShootType[] {
  return [...catalogue(studio.shootType).byName.values()].flatMap(([first]) => first ?? []);
}

/** What an editor offers. A hidden type is there only for a record that has it. */
export function offeredTypes(studio: Studio, ...held: (ShootType | undefined)[]): ShootType[] {
  return listTypes(studio).filter((type) => !type.hidden || held.includes(type));
}

export function typeNamed(studio: Studio, name: string): ShootType | undefined {
  return catalogue(studio.shootType).byName.get(typeKey(name))?.[0];
}

/** Every record that shows as this type. */
export function twinsOf(studio: Studio, typeId: string): ShootType[] {
  return catalogue(studio.shootType).byId.get(typeId) ?? [];
}

/** A shoot whose type is gone counts as "Other". */
export function typeOf(studio: Studio, { typeId }: { typeId: string }): ShootType {
  return twinsOf(studio, typeId)[0] ?? studio.shootType.get(OTHER_TYPE.id) ?? OTHER_TYPE;
}

const withType = pointingBy("shoot", "typeId");

export function shootsOfType(studio: Studio, typeId: string): Shoot[] {
  return twinsOf(studio, typeId).flatMap(({ id }) => withType(studio, id));
}

const NAMES_THE_WORK =
  /photo|foto|video|(shoot|session|sitting|film)s?\b|\b(pictures|portraits|portraiture|(head)?shots|minis)\b/i;

/** What a shoot is called to its client. */
export function shootTitle(studio: Studio, shoot: Pick<Shoot, "typeId">): string {
  const { id, name } = typeOf(studio, shoot);
  if (id === OTHER_TYPE.id) return "Photography";
  return NAMES_THE_WORK.test(name) ? name : `${name} photography`;
}
