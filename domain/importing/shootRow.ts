import { excerpt, fold } from "@/utils/text";

import { minutesProblem, moneyProblem, readMinutes, TEXT_LIMITS, typedMoney } from "../inputRules";
import { excess, type Hundredths, NO_MONEY, toAmount } from "../money";
import { SHOOT_STATUSES, type ShootStatus } from "../records";
import { type Column, COLUMNS } from "./columns";
import { type DateOrder, readDate, splitMoment } from "./dates";
import { joinNotes, within } from "./person";
import { type Answers, type FoundShoot, Unreadable } from "./reading";
import { clientIn, type SheetRow } from "./sheetRow";
import { readSlots, readSpan } from "./times";

const DEFAULT_START = "10:00";
const NOTHING = /^(\W?\s*[-–—]\s*\W?|n\/?a|none|free|no?|false|unpaid)$/i;
const IN_FULL = /^(y|yes|x|✓|true|paid|(paid )?in full|ja)$/i;

const STATUS_WORDS: Record<ShootStatus, RegExp> = {
  planned: /^(planned|tentative|pending|pencil+ed( in)?|[ei]nquiry|lead|(on )?hold)$/,
  confirmed: /^(confirmed|booked|scheduled|upcoming)$/,
  completed: /^(completed?|done|delivered|finished|shot|edited|editing)$/,
  cancelled: /^cancel(l?ed)?$/,
};

export interface RowConventions {
  dateOrder: DateOrder;
  currency: string;
  answers: Answers;
}

export const knownStatus = (cell: string): ShootStatus | undefined =>
  SHOOT_STATUSES.find((status) => STATUS_WORDS[status].test(fold(cell)));

export const statusQuestion = (cell: string): string =>
  `What does the status “${excerpt(cell.toLowerCase(), 40)}” mean?`;

function refuse(row: SheetRow, column: Column, problem: string | undefined): void {
  if (problem)
    throw new Unreadable(
      `${COLUMNS[column].label} is “${excerpt(row.one(column), 40)}”. ${problem}`,
    );
}

function moneyIn(row: SheetRow, column: Column, currency: string): Hundredths {
  if (NOTHING.test(row.one(column))) return NO_MONEY;
  refuse(row, column, moneyProblem(row.one(column), currency));
  return typedMoney(row.one(column), currency);
}

function paidIn(row: SheetRow, price: Hundredths, currency: string): Hundredths | undefined {
  if (row.has("paid"))
    return IN_FULL.test(row.one("paid")) ? price : moneyIn(row, "paid", currency);
  return row.one("balance") ? excess(price, moneyIn(row, "balance", currency)) : undefined;
}

export function shootIn(
  row: SheetRow,
  { dateOrder, currency, answers }: RowConventions,
): FoundShoot {
  const moment = splitMoment(row.one("date"));
  const date = readDate(moment.date, dateOrder);
  if (!date)
    throw new Unreadable(
      moment.date
        ? `“${excerpt(moment.date, 40)}” is not a day, month and year like the other dates.`
        : "It has no date.",
    );
  const start = row.one("start") || moment.time;
  const slots = row.one("slots")
    ? readSlots(row.one("slots"))
    : [start ? readSpan(start, row.one("end")) : readSpan(DEFAULT_START, "")];

  const [price, deposit] = [moneyIn(row, "price", currency), moneyIn(row, "deposit", currency)];
  if (deposit > price) throw new Unreadable("The deposit is more than the price.");
  refuse(row, "travel", minutesProblem(row.one("travel")));
  const status = row.one("status");
  const oddStatus = status && !knownStatus(status) ? `Status: ${status}` : "";

  return {
    found: "shoot",
    place: row.place,
    remark: start || row.one("slots") ? undefined : "It has no time, and gets a default one.",
    client: clientIn(row, []),
    typeName: within(TEXT_LIMITS.name, "shoot type", row.one("type")),
    date,
    slots,
    paid: paidIn(row, price, currency),
    fields: {
      price: toAmount(price),
      deposit: toAmount(deposit),
      travelMinutes: readMinutes(row.one("travel")) ?? 0,
      location: within(TEXT_LIMITS.line, "location", row.one("location")) || undefined,
      status: oddStatus
        ? (answers[statusQuestion(status)] as ShootStatus | undefined)
        : knownStatus(status),
      notes: joinNotes([...row.notes(), oddStatus]) || undefined,
    },
  };
}
