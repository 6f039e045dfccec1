// A mini-session stays when and where it was shot, even if its day was moved elsewhere meanwhile.
import { fieldOf, sameJson } from "@/utils/json";

import { type Change, update } from "../edits";
import type { Envelope, Shoot } from "../records";
import { isReadable } from "../recordShapes";
import { wholeSpan } from "../shoots/slots";
import { instantOf } from "../time";
import { historyOf, stampsIn } from "./history";

const WHEN_AND_WHERE = ["date", "slots", "location", "coordinates"] as const;

const isCompletedFamily = (record: Envelope): record is Shoot =>
  "miniDayId" in record &&
  isReadable(record) &&
  record.kind === "shoot" &&
  record.miniDayId !== undefined &&
  record.status === "completed";

const movedFields = (before: Shoot, after: Envelope): string[] =>
  WHEN_AND_WHERE.filter((name) => !sameJson(before[name], fieldOf(after, name)));

/** Such an edit stamps the status too, which tells it from one that knew of no completion. */
export const correctsCompletedFamily = (before: Envelope, after: Envelope): boolean =>
  isCompletedFamily(before) && movedFields(before, after).length > 0;

/** Takes back a move that sync brought, unless the family can have been shot as that move says. */
export function keepAsShot(own: Envelope, merged: Envelope): Change[] {
  if (!isCompletedFamily(own) || !isReadable(merged) || merged.kind !== "shoot") return [];
  const [moved, stampOf] = [movedFields(own, merged), stampsIn(historyOf(merged))];
  const completion = stampsIn(historyOf(own))("status");
  if (moved.length === 0 || !sameJson(stampOf("status"), completion)) return [];
  const newStart = instantOf(merged.date, wholeSpan(merged.slots).start).getTime();
  if (completion[0] >= Math.max(newStart, ...moved.map((name) => stampOf(name)[0]))) return [];
  const { date, slots, location, coordinates, travelMinutes, miniDayId } = own;
  return [
    update(merged, {
      date,
      slots,
      location,
      coordinates,
      travelMinutes,
      miniDayId,
      miniDate: date,
    }),
  ];
}
