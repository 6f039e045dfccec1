import { mapInSlices } from "@/utils/slices";
import { capitalised, excerpt } from "@/utils/text";

import type { Formats } from "../formats";
import { readMoney } from "../money";
import { SHOOT_STATUSES } from "../records";
import type { Day } from "../time";
import { type Column, COLUMNS } from "./columns";
import { settleCurrencies } from "./currencies";
import { type DateOrder, holdsDate, likelyOrders, readDate, splitMoment } from "./dates";
import { settleDurations } from "./durations";
import { settleFigures } from "./figures";
import { bookingKeyIn, identitiesIn } from "./identities";
import { type Layout, meaningsIn, rowViewer } from "./layout";
import { ticksWithCrosses } from "./moneyCell";
import {
  type GivenAnswers,
  type ImportQuestion,
  orLeftOut,
  type ParsedEntry,
  type ParsedFile,
  Unreadable,
} from "./parsedFile";
import { withoutRepeats } from "./repeats";
import { AMOUNT_COLUMNS, type PaidConventions, PAYMENT_DAY_COLUMNS } from "./rowMoney";
import { usesTwentyFourHours } from "./rowTimes";
import { filledDown } from "./sameAsAbove";
import { clientIn, type HeadingOver, phoneRemark, type SheetRow } from "./sheetRow";
import { isMiniDayStatus, isOddStatus, miniDayIn, shootIn, statusQuestionId } from "./shootRow";
import type { Table, TableRow } from "./table";

const TOTAL = /^((\w+ |sub)?totals?|sum|summa|summe|totalt|gesamt):?( \d{4})?$/i;
const OTHER_DATED: Column[] = [
  ...PAYMENT_DAY_COLUMNS,
  "paid",
  "depositPaid",
  "balancePaid",
  "paymentStatus",
  "dueDate",
  "delivered",
];
const MOST_STATUS_QUESTIONS = 12;
const ORDER_NAMES = {
  dmy: "The day comes first",
  mdy: "The month comes first",
  ymd: "The year comes first",
};
const FIRST_ROW: ImportQuestion = {
  id: "firstRow",
  question: "Does the first row hold the columns' names?",
  answers: { yes: "Yes", no: "No" },
};

/** The order of day and month is settled once, for all the dates of a table. */
function settleDates(
  rows: SheetRow[],
  answers: GivenAnswers,
  formats: Formats,
): { dateOrder: DateOrder; asked: ImportQuestion[] } {
  const others = OTHER_DATED.filter((column) => rows[0]?.has(column)).flatMap((column) =>
    [...new Set(rows.map((row) => row.one(column)))].filter(holdsDate),
  );
  const cells = [...rows.map((row) => row.one("date")), ...others];
  const { orders, disputed } = likelyOrders(cells.map((cell) => splitMoment(cell).date));
  const id = `dateOrder:${disputed}`;
  const dateOrder = orders.find((order) => order === answers[id]) ?? orders[0] ?? "dmy";
  if (!disputed) return { dateOrder, asked: [] };
  const labels = orders.map((order) => {
    const day = readDate(disputed, order);
    return [order, day ? formats.fullDay(day) : ORDER_NAMES[order]];
  });
  const question = `Which day is ${disputed}?`;
  return { dateOrder, asked: [{ id, question, answers: Object.fromEntries(labels) }] };
}

function statusQuestions(rows: SheetRow[]): ImportQuestion[] {
  const odd = [...new Set(rows.map((row) => row.one("status")))].filter(isOddStatus);
  const answers = Object.fromEntries(SHOOT_STATUSES.map((status) => [status, capitalised(status)]));
  return [...new Set(odd.map((cell) => cell.toLowerCase()))]
    .slice(0, MOST_STATUS_QUESTIONS)
    .map((cell) => ({
      id: statusQuestionId(cell),
      question: `What does the status “${excerpt(cell, 40)}” mean?`,
      answers,
    }));
}

/** Two columns that disagree are asked about once, by the first row in which they do. */
function settleDisputes(
  headingOver: HeadingOver,
  answers: GivenAnswers,
): Pick<PaidConventions, "trusted"> & { asked: Map<string, ImportQuestion> } {
  const asked = new Map<string, ImportQuestion>();
  return {
    asked,
    trusted(dispute, row) {
      const id = `paid:${dispute.join()}`;
      const quote = (column: Column): string =>
        `${excerpt(headingOver(column) || COLUMNS[column].label, 20)}: ${excerpt(row.one(column), 20)}`;
      if (!asked.has(id))
        asked.set(id, {
          id,
          question: `Two columns disagree on what was paid, first in ${row.place.toLowerCase()}. Which is right?`,
          answers: Object.fromEntries(dispute.map((column) => [column, quote(column)])),
        });
      return answers[id];
    },
  };
}

const rowsRemark = (lead: string, numbers: number[]): string[] =>
  numbers.length > 0
    ? [`${lead}: row ${numbers.slice(0, 12).join(", ")}${numbers.length > 12 ? "…" : "."}`]
    : [];

export async function readSpreadsheet(
  table: Table,
  layout: Layout,
  answers: GivenAnswers,
  formats: Formats,
  today: Day,
): Promise<ParsedFile> {
  const view = rowViewer(table, layout);
  const ofShoots = layout.subject === "shoots";
  const headless = !table.header.some(Boolean);
  function isTotal(row: TableRow): boolean {
    const label = row.cells.findIndex((cell) => TOTAL.test(cell));
    const isFigure = (cell: string): boolean => readMoney(cell) !== null;
    if (label < 0 || !row.cells.slice(0, label).filter(Boolean).every(isFigure)) return false;
    if (/\d\D+\d|\d{7}/.test(view(row).one(ofShoots ? "date" : "phone"))) return false;
    // A client can be called Sum or Total, but then has more than figures beside the name.
    const beside = row.cells.filter((cell, at) => cell && at !== label);
    return ofShoots || (beside.length > 0 && beside.every(isFigure));
  }
  const all = table.rows.slice(headless && answers[FIRST_ROW.id] === "yes" ? 1 : 0);
  const whole = await filledDown(
    all.filter((row) => !isTotal(row)),
    meaningsIn(layout),
    answers,
  );
  const rows = await mapInSlices(whole.rows, (row) => ({ ...view(row), source: row }));
  const { dateOrder, asked } = settleDates(rows, answers, formats);
  const headingOver = (column: Column): string =>
    table.header[meaningsIn(layout).indexOf(column)] ?? "";
  const durations = settleDurations(
    headingOver("duration"),
    rows.map((row) => row.one("duration")),
    answers,
  );
  const currencies = await settleCurrencies(rows, headingOver, formats.currency, answers);
  const amounts = await mapInSlices(rows, (row) => AMOUNT_COLUMNS.map(row.one).filter(Boolean));
  const moneyCells = [...new Set(amounts.flat())];
  const figures = await settleFigures(moneyCells, answers);
  const identities = await identitiesIn(rows);
  const disputes = settleDisputes(headingOver, answers);
  const conventions = {
    today,
    crossIsTick: ticksWithCrosses(moneyCells),
    trusted: disputes.trusted,
    minutesIn: durations.minutesIn,
    round: figures.round,
    setAside: currencies.setAside,
    dateOrder,
    twentyFourHours: usesTwentyFourHours(rows),
    currency: formats.currency,
    answers,
  };

  function read(row: (typeof rows)[number]): ParsedEntry {
    if (row.source.damage) throw new Unreadable(row.source.damage);
    if (row.source.cells.slice(table.header.length).some(Boolean))
      throw new Unreadable("It has more cells than there are columns.");
    const identity = identities.get(row);
    const key = bookingKeyIn(row, identity);
    if (isMiniDayStatus(row.one("status"))) return { ...miniDayIn(row, conventions), key };
    if (ofShoots) return { ...shootIn(row, conventions), identity, key };
    return {
      kind: "client",
      identity,
      place: row.place,
      remark: phoneRemark(row),
      client: clientIn(row, row.notes()),
    };
  }

  const totals = all.filter(isTotal).map(({ number }) => number);
  return withoutRepeats({
    entries: await mapInSlices(rows, (row) => orLeftOut(row.place, () => read(row))),
    remarks: [
      ...rowsRemark("Left out above the headings", table.aboveHeader),
      ...rowsRemark("Left out as a total", totals),
    ],
    warnings: currencies.warnings,
    questions: [
      ...(headless ? [FIRST_ROW] : []),
      ...whole.asked,
      ...asked,
      ...durations.asked,
      ...currencies.asked,
      ...figures.asked,
      ...disputes.asked.values(),
      ...statusQuestions(rows),
    ],
  });
}
