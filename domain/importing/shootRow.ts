import { excerpt, fold } from "@/utils/text";

import { minutesProblem, readMinutes, TEXT_LIMITS } from "../inputRules";
import { toAmount } from "../money";
import { SHOOT_STATUSES, type ShootStatus } from "../records";
import { MINI_DAY_STATUS } from "../transfer/miniDayNames";
import { onOneLine } from "../transfer/spreadsheetText";
import type { Currencies } from "./currencies";
import { type DateOrder, readDate, splitMoment } from "./dates";
import type { DurationReader } from "./durations";
import type { FigureRounder } from "./figures";
import { type GivenAnswers, type ParsedMiniDay, type ParsedShoot, Unreadable } from "./parsedFile";
import { joinNotes, within } from "./person";
import { extrasIn } from "./rowExtras";
import { digitsRemark, moneyAsNotes, moneyIn } from "./rowMoney";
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
  minutesIn: DurationReader;
  currency: string;
  round: FigureRounder;
  setAside: Currencies["setAside"];
  answers: GivenAnswers;
}

const knownStatus = (cell: string): ShootStatus | undefined =>
  SHOOT_STATUSES.find((status) => STATUS_WORDS[status].test(fold(cell)));

export const isMiniDayStatus = (cell: string): boolean => fold(cell) === fold(MINI_DAY_STATUS);

/** "Paid" and "Unpaid" tell of the money, and leave the status to the date. */
export const isOddStatus = (cell: string): boolean =>
  !/^((un|not |deposit )?paid( in full)?)?$/i.test(cell) &&
  !knownStatus(cell) &&
  !isMiniDayStatus(cell);

export const statusQuestionId = (cell: string): string => `status:${cell.toLowerCase()}`;

export function shootIn(
  row: SheetRow,
  { dateOrder, twentyFourHours, minutesIn, currency, round, setAside, answers }: RowConventions,
): ParsedShoot {
  const moment = splitMoment(row.one("date"));
  const date = readDate(moment.date, dateOrder);
  if (!date)
    throw new Unreadable(
      moment.date
        ? `“${excerpt(moment.date, 40)}” is not a day, month and year like the other dates.`
        : "It has no date.",
    );
  const times = slotsIn(row, twentyFourHours, minutesIn);
  const statusCell = row.one("status");
  const known = knownStatus(statusCell);
  const isOdd = isOddStatus(statusCell);
  const status = isOdd ? (answers[statusQuestionId(statusCell)] as ShootStatus | undefined) : known;
  const foreign = setAside(row);
  const money = foreign
    ? moneyAsNotes(row, foreign)
    : moneyIn(row, currency, round, status === "cancelled");
  const { price, deposit, paid, depositPaid, payments } = money;
  // A column with a number format has decimals on whole minutes too.
  const travel = row.one("travel").replace(/^(\d+)[.,]00?$/, "$1");
  refuseCell(row, "travel", minutesProblem(travel));

  const extras = extrasIn(row, date, dateOrder);
  return {
    kind: "shoot",
    miniDayName: within(TEXT_LIMITS.name, "mini-session day", row.one("miniDay")),
    place: row.place,
    remark: [...times.remarks, money.remark, digitsRemark(row), phoneRemark(row)]
      .filter(Boolean)
      .join(" "),
    client: clientIn(row, row.all("clientNotes")),
    typeName: within(TEXT_LIMITS.name, "shoot type", row.one("type")),
    date,
    slots: times.slots,
    paid,
    depositPaid,
    payments,
    fields: {
      ...extras.fields,
      price: toAmount(price),
      deposit: toAmount(deposit),
      travelMinutes: readMinutes(travel) ?? 0,
      location: within(TEXT_LIMITS.line, "location", row.one("location")) || undefined,
      status,
      notes:
        joinNotes([
          ...row.notes(),
          ...extras.notes,
          ...times.notes,
          ...money.notes,
          statusCell && !known ? `Status: ${statusCell}` : "",
        ]) || undefined,
    },
  };
}

/** A day's row is laid out as a shoot's, with its title in place of a client. */
export function miniDayIn(row: SheetRow, conventions: RowConventions): ParsedMiniDay {
  const shoot = shootIn(row, conventions);
  return miniDayLike(shoot, onOneLine(row.one("name")) || shoot.client.name);
}

export function miniDayLike(shoot: ParsedShoot, title: string): ParsedMiniDay {
  const { place, remark, typeName, date, slots, miniDayName } = shoot;
  const { location, coordinates, travelMinutes, price, deposit } = shoot.fields;
  return {
    kind: "miniDay",
    place,
    remark,
    title,
    typeName,
    date,
    slots,
    miniDayName: miniDayName || title,
    fields: { location, coordinates, travelMinutes, price, deposit },
  };
}
