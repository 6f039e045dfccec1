import type { Change } from "./edits";
import { KINDS } from "./kinds/kinds";
import type { Envelope } from "./records";
import { revise } from "./revise";
import { type Studio, withRecords } from "./studio";
import { AUTOMATIC } from "./sync/history";

/** The studio as these changes would leave it. Nothing is stored. */
export function rehearse(studio: Studio, changes: Change[]): Studio {
  const held = (id: string): Envelope | undefined =>
    KINDS.map((kind) => studio[kind].get(id)).find(Boolean) ?? studio.trash.get(id);
  return withRecords(
    studio,
    revise(changes, held, AUTOMATIC).map(({ after }) => after),
  );
}
