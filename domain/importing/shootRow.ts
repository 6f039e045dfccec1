import { excerpt, fold } from "@/utils/text";

import { NO_MONEY, toAmount } from "../money";
import { SHOOT_STATUSES, type ShootStatus } from "../records";
import { MINI_DAY_STATUS } from "../transfer/miniDayNames";
import { onOneLine } from "../transfer/spreadsheetText";
import type { Currencies } from "./currencies";
import { readDate, splitMoment } from "./dates";
import type { DurationReader } from "./durations";
import { readMoneyCell } from "./moneyCell";
import {
  type GivenAnswers,
  type ParsedMiniDay,
  type ParsedShoot,
  type Unread,
  Unreadable,
} from "./parsedFile";
import { joinNotes } from "./person";
import { extrasIn } from "./rowExtras";
import { digitsRemark, moneyAsNotes, moneyIn, type PaidConventions } from "./rowMoney";
import { slotsIn } from "./rowTimes";
import { asNote, clientIn, phoneRemark, roughRemark, type SheetRow } from "./sheetRow";

const STATUS_WORDS: Record<ShootStatus, RegExp> = {
  planned: /^(planned|tentative|pending|pencil+ed( in)?|[ei]nquiry|lead|(on )?hold)$/,
  confirmed: /^(confirmed|booked|scheduled|upcoming)$/,
  completed: /^(completed?|done|delivered|finished|shot|edited|editing)$/,
  cancelled: /^cancel(l?ed)?$/,
};

export interface RowConventions extends PaidConventions {
  twentyFourHours: boolean;
  minutesIn: DurationReader;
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

/** Under "Cancelled" stands a tick, a day, or the word again. */
const isCalledOff = (cell: string, conventions: RowConventions): boolean =>
  knownStatus(cell) === "cancelled" || readMoneyCell(cell, NO_MONEY, conventions).says === "yes";

export function shootIn(row: SheetRow, conventions: RowConventions): ParsedShoot {
  const { dateOrder, twentyFourHours, minutesIn, setAside, answers } = conventions;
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
  const stated = isOdd ? (answers[statusQuestionId(statusCell)] as ShootStatus | undefined) : known;
  const status = isCalledOff(row.one("cancelled"), conventions) ? "cancelled" : stated;
  const foreign = setAside(row);
  const money = foreign ? moneyAsNotes(row, foreign) : moneyIn(row, conventions, status);
  const { price, deposit, paid, depositPaid, payments } = money;
  const extras = extrasIn(row, date, dateOrder);
  const rough = [...times.rough, ...money.rough, ...extras.rough];
  const unread: Unread[] = times.isGuessed ? [...money.unread, "time"] : money.unread;
  const kept = new Set([
    ...rough.map((column) => asNote(row, column)),
    ...times.notes,
    ...money.notes,
  ]);
  const isStatusKept = !statusCell || known || kept.has(asNote(row, "status"));
  return {
    kind: "shoot",
    miniDayName: extras.miniDayName,
    place: row.place,
    remark: [
      roughRemark(row, rough),
      ...times.remarks,
      ...money.remarks,
      digitsRemark(row),
      phoneRemark(row),
    ]
      .filter(Boolean)
      .join(" "),
    client: clientIn(row, row.all("clientNotes")),
    typeName: extras.typeName,
    date,
    slots: times.slots,
    timing: times.timing,
    paid,
    depositPaid,
    payments,
    unread: unread.length > 0 ? unread : undefined,
    fields: {
      ...extras.fields,
      price: toAmount(price),
      deposit: toAmount(deposit),
      status,
      notes:
        joinNotes([...row.notes(), ...kept, isStatusKept ? "" : `Status: ${statusCell}`]) ||
        undefined,
    },
  };
}

/** A day's row is laid out as a shoot's, with its title in place of a client. */
export function miniDayIn(row: SheetRow, conventions: RowConventions): ParsedMiniDay {
  const shoot = shootIn(row, conventions);
  // A day has no notes to keep them in.
  if (shoot.unread?.includes("time")) throw new Unreadable("Its slots can't be read.");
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
