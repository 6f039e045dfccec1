import { excerpt, fold } from "@/utils/text";

import { minutesProblem, readMinutes, TEXT_LIMITS } from "../inputRules";
import { toAmount } from "../money";
import { SHOOT_STATUSES, type ShootStatus } from "../records";
import { type DateOrder, readDate, splitMoment } from "./dates";
import { joinNotes, within } from "./person";
import { type FoundShoot, type GivenAnswers, Unreadable } from "./reading";
import { extrasIn } from "./rowExtras";
import { moneyIn } from "./rowMoney";
import { slotsIn } from "./rowTimes";
import { clientIn, phoneRemark, refuseCell, type SheetRow } from "./sheetRow";

const STATUS_WORDS: Record<ShootStatus, RegExp> = {
  planned: /^(planned|tentative|pending|pencil+ed( in)?|[ei]nquiry|lead|(on )?hold)$/,
  confirmed: /^(confirmed|booked|scheduled|upcoming)$/,
  completed: /^(completed?|done|delivered|finished|shot|edited|editing)$/,
  cancelled: /^cancel(l?ed)?$/,
};

export interface RowConventions {
  dateOrder: DateOrder;
  twentyFourHours: boolean;
  currency: string;
  answers: GivenAnswers;
}

const knownStatus = (cell: string): ShootStatus | undefined =>
  SHOOT_STATUSES.find((status) => STATUS_WORDS[status].test(fold(cell)));

/** "Paid" and "Unpaid" tell of the money, and leave the status to the date. */
export const isOddStatus = (cell: string): boolean =>
  !/^((un|not |deposit )?paid( in full)?)?$/i.test(cell) && !knownStatus(cell);

export const statusQuestion = (cell: string): string =>
  `What does the status “${excerpt(cell.toLowerCase(), 40)}” mean?`;

export function shootIn(
  row: SheetRow,
  { dateOrder, twentyFourHours, currency, answers }: RowConventions,
): FoundShoot {
  const moment = splitMoment(row.one("date"));
  const date = readDate(moment.date, dateOrder);
  if (!date)
    throw new Unreadable(
      moment.date
        ? `“${excerpt(moment.date, 40)}” is not a day, month and year like the other dates.`
        : "It has no date.",
    );
  const { slots, remark } = slotsIn(row, twentyFourHours);
  const statusCell = row.one("status");
  const known = knownStatus(statusCell);
  const isOdd = isOddStatus(statusCell);
  const status = isOdd ? (answers[statusQuestion(statusCell)] as ShootStatus | undefined) : known;
  const { price, deposit, paid, depositPaid, unclear } = moneyIn(
    row,
    currency,
    status === "cancelled",
  );
  refuseCell(row, "travel", minutesProblem(row.one("travel")));

  const extras = extrasIn(row, date, dateOrder);
  return {
    found: "shoot",
    miniDayTitle: within(TEXT_LIMITS.name, "mini-session day", row.one("miniDay")),
    place: row.place,
    remark: [remark, unclear && "It doesn't say how much was paid.", phoneRemark(row)]
      .filter(Boolean)
      .join(" "),
    client: clientIn(row, []),
    typeName: within(TEXT_LIMITS.name, "shoot type", row.one("type")),
    date,
    slots,
    paid,
    depositPaid,
    fields: {
      ...extras.fields,
      price: toAmount(price),
      deposit: toAmount(deposit),
      travelMinutes: readMinutes(row.one("travel")) ?? 0,
      location: within(TEXT_LIMITS.line, "location", row.one("location")) || undefined,
      status,
      notes:
        joinNotes([
          ...row.notes(),
          ...extras.notes,
          unclear ?? "",
          statusCell && !known ? `Status: ${statusCell}` : "",
        ]) || undefined,
    },
  };
}
