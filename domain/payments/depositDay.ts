import { object, type ObjectSchema } from "yup";

import type { Surroundings } from "../describe";
import { type Edit, saveFields } from "../edits";
import { textRule } from "../inputRules";
import type { Shoot } from "../records";
import type { Day } from "../time";
import { latestDepositDay } from "./due";

export interface DepositDayForm {
  depositDueOn: Day;
}

export function depositDaySchema(
  { studio, formats }: Surroundings,
  shoot: Shoot,
): ObjectSchema<DepositDayForm> {
  const latest = latestDepositDay(studio, shoot);
  return object({
    depositDueOn: textRule(
      (day) =>
        day > latest &&
        `The deposit comes first, and the next part is due on ${formats.shortDay(latest)}.`,
    ),
  });
}

/** With no day, it is due a week after confirming again. */
export function changeDepositDay(opened: Shoot, depositDueOn?: Day): Edit {
  return () => [saveFields(opened, { depositDueOn: opened.depositDueOn }, { depositDueOn })];
}
