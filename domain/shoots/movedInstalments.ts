import { type Edit, update } from "../edits";
import { type Part, partsOf } from "../payments/due";
import type { Instalment, Shoot } from "../records";
import type { Studio } from "../studio";
import { type Day, daysAfter, earlierDay, laterDay } from "../time";
import { isActive } from "./status";

/** Those that could go along when their shoot moves. One that is paid or invoiced keeps its day. */
export function openInstalmentsOf(studio: Studio, shoot: Shoot): Part[] {
  if (!isActive(shoot)) return [];
  return partsOf(studio, shoot).filter(
    ({ what, unpaid, invoiceId }) => what === "instalment" && unpaid > 0 && !invoiceId,
  );
}

/** A move makes nothing overdue that was not. */
function shifted(instalment: Instalment, days: number, today: Day): Instalment {
  const { dueOn } = instalment;
  return { ...instalment, dueOn: laterDay(daysAfter(dueOn, days), earlierDay(dueOn, today)) };
}

export function shiftInstalments(shoots: Shoot[], days: number): Edit {
  return (studio, { today }) =>
    shoots.flatMap((shoot) => {
      const open = openInstalmentsOf(studio, shoot).map(({ id }) => id);
      if (open.length === 0) return [];
      return update(shoot, ({ instalments }) => ({
        instalments: instalments?.map((each) =>
          open.includes(each.id) ? shifted(each, days, today) : each,
        ),
      }));
    });
}
