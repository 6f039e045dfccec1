import { isDamaged, isEnvelope } from "@/domain/recordShapes";
import type { RecordStorage } from "@/services/storage/recordStorage";
import { parseJson, sameJson } from "@/utils/json";

import type { Planner } from "../createPlanner";
import { readLink, writeLink } from "./link";

const KNOWN_DAMAGE = "known damage";

function damageIn(planner: Planner): { garbledRows: number; ids: string[] } {
  const { garbledRows, studio } = planner.state.getState();
  return {
    garbledRows,
    ids: studio.damaged
      .rows()
      .map(({ id }) => id)
      .sort(),
  };
}

export function hasDamage(planner: Planner): boolean {
  const { garbledRows, ids } = damageIn(planner);
  return garbledRows + ids.length > 0;
}

/** Damage must not spread, and a row that is not JSON would spoil the whole request. */
export function holdBackDamaged(storage: RecordStorage, ids: string[]): Promise<void> {
  return storage.transact(async (transaction) => {
    const damaged = (await transaction.read(ids)).filter(({ body }) => {
      const record = parseJson(body);
      return !isEnvelope(record) || isDamaged(record);
    });
    await transaction.write(damaged.map((row) => ({ ...row, changed: false })));
  });
}

/** Has the next sync fetch everything, healthy copies included. Once is enough for the same damage. */
export function refetchIfDamaged(planner: Planner, storage: RecordStorage): Promise<void> {
  const damage = hasDamage(planner) ? damageIn(planner) : undefined;
  return storage.transact(async (transaction) => {
    const [known] = await transaction.readMetadata(KNOWN_DAMAGE);
    if (sameJson(known, damage)) return;
    const link = await readLink(transaction);
    if (link && damage) await writeLink(transaction, { ...link, since: null });
    await transaction.writeMetadata({ [KNOWN_DAMAGE]: damage });
  });
}
