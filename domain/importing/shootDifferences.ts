import { oncePer } from "@/utils/collections";
import { derivedId } from "@/utils/derivedId";

import { OTHER_TYPE } from "../builtIns";
import type { Surroundings } from "../describe";
import { usualDueDays } from "../followUp/terms";
import { excess, type Hundredths, toHundredths } from "../money";
import { balanceOf, netPaid, paymentsOf, sumOfAmounts } from "../payments/balance";
import { totalProblem } from "../payments/bill";
import type { Assumed, Shoot } from "../records";
import { clashWarnings } from "../shoots/clashes";
import { moveProblem } from "../shoots/shootForm";
import { firstStart } from "../shoots/shootList";
import { typeKey, typeOf } from "../shoots/shootTypes";
import { lengthOf, movedTo, type Span, wholeSpan } from "../shoots/slots";
import { canMoveTo } from "../shoots/status";
import { withEntered } from "../shoots/unread";
import type { Studio } from "../studio";
import { shootIdInUid } from "../transfer/eventIds";
import {
  assumedTime,
  hasStart,
  saysMore,
  statusByDate,
  timingIn,
  timingOf,
  unlessEmpty,
} from "./assumed";
import {
  changeInWords,
  type Difference,
  fieldDifferences,
  notesDifference,
  wasSetByHand,
} from "./differences";
import { paymentsFor } from "./newRecords";
import type { ParsedShoot } from "./parsedFile";

/** A shoot beside what a file says of it. */
interface Pair extends Surroundings {
  shoot: Shoot;
  entry: ParsedShoot;
  paid: Hundredths;
}

/** The `about` of a difference in the day or the time. */
export const TIME = "time";

const assuming = ({ assumed }: Shoot, more: Assumed): Partial<Shoot> => ({
  assumed: unlessEmpty({ ...assumed, ...more }),
});

const hasAssumedStatus = ({ status, assumed }: Shoot): boolean => status === assumed?.status;

const spansKey = (spans: Span[]): string =>
  spans
    .map(({ start, end }) => start + end)
    .sort()
    .join();

/** The shoot's slots as the file has them. What it does not say stays as it is. */
function slotsBy(entry: ParsedShoot, shoot: Shoot): ParsedShoot["slots"] {
  const timing = timingIn(entry);
  // One event or row for a day of several slots says nothing of each.
  if (entry.slots.length < shoot.slots.length) return shoot.slots;
  if (timing === "exact" || saysMore(timing, timingOf(shoot))) return entry.slots;
  return hasStart(timing)
    ? [movedTo(firstStart(entry), lengthOf(wholeSpan(shoot.slots)))]
    : shoot.slots;
}

function time({ shoot, entry, studio, formats, today }: Pair): Difference | undefined {
  const { date } = entry;
  const [spans, ours, theirs] = [slotsBy(entry, shoot), timingOf(shoot), timingIn(entry)];
  const knowsMore = saysMore(theirs, ours);
  if (date === shoot.date && spansKey(spans) === spansKey(shoot.slots) && !knowsMore)
    return undefined;
  const slotsWith = (newId: () => string): Shoot["slots"] =>
    spans.map(({ start, end, endsNextDay, label }, order) => {
      const slot = shoot.slots[order] ?? { id: newId(), label };
      return { ...slot, start, end, endsNextDay, label: label ?? slot.label, order };
    });
  const when = (day: string, slots: Span[]): string =>
    `${formats.shortDay(day)}, ${formats.timeSpan(wholeSpan(slots))}`;
  return {
    about: TIME,
    obstacle: moveProblem(shoot, date),
    isGap:
      date === shoot.date &&
      knowsMore &&
      (!hasStart(ours) || firstStart(entry) === firstStart(shoot)),
    offer: () =>
      [
        `Move to ${when(date, spans)}`,
        ...clashWarnings(studio, { ...shoot, date, slots: slotsWith(String) }, formats),
      ].join("\n"),
    take: (staging) =>
      staging.change(shoot, (current) => {
        const status =
          date !== shoot.date && hasAssumedStatus(current)
            ? { status: statusByDate(date, today) }
            : {};
        return {
          date,
          slots: slotsWith(staging.newId),
          ...status,
          ...withEntered(current, { time: hasStart(theirs) }),
          ...assuming(current, { ...assumedTime(knowsMore ? theirs : ours, spans), ...status }),
        };
      }),
  };
}

function type({ shoot, entry: { typeName, fields }, studio }: Pair): Difference | undefined {
  const ours = typeOf(studio, shoot).name;
  if (["", OTHER_TYPE.name, ours].map(typeKey).includes(typeKey(typeName))) return undefined;
  return {
    about: "type",
    isGap: shoot.typeId === OTHER_TYPE.id && !wasSetByHand(shoot, "typeId"),
    offer: () => changeInWords("type", ours, typeName),
    take(staging) {
      const typeId = staging.typeIdFor(typeName);
      // A due date that came from the old type goes with it.
      const follows =
        fields.dueDays === undefined && shoot.dueDays === usualDueDays(studio, shoot.typeId);
      staging.change(shoot, () => ({
        typeId,
        ...(follows && { dueDays: usualDueDays(studio, typeId) }),
      }));
    },
  };
}

/** The price and the deposit go together, so that the deposit never comes to be the larger. */
function price({ shoot, entry: { fields, key }, studio, formats }: Pair): Difference | undefined {
  // Where extras or tax make the two differ, a file may have the total, and the app's own does.
  const { total } = balanceOf(studio, shoot);
  const hasTotal = Boolean(key) || toHundredths(fields.price ?? 0) === total;
  if (hasTotal && total !== toHundredths(shoot.price)) return undefined;
  const price = fields.price || shoot.price;
  const agreed = { price, deposit: Math.min(fields.deposit || shoot.deposit, price) };
  const names = (["price", "deposit"] as const).filter((name) => agreed[name] !== shoot[name]);
  if (names.length === 0) return undefined;
  const money = (amount: number): string => formats.money(toHundredths(amount));
  return {
    about: names.join(", "),
    obstacle: totalProblem(studio, { ...shoot, price }),
    isGap: names.every((name) => !shoot[name] && !wasSetByHand(shoot, name)),
    offer: () =>
      names.map((name) => changeInWords(name, money(shoot[name]), money(agreed[name]))).join("\n"),
    take: (staging) =>
      staging.change(shoot, (current) => ({ ...agreed, ...withEntered(current, { price: true }) })),
  };
}

const shootsWithDeletedPayment = oncePer(
  (trash: Studio["trash"]) =>
    new Set(
      trash
        .rows()
        .flatMap((record) => (record.kind === "payment" && !record.undone ? record.shootId : [])),
    ),
);

/** A file that says less is only older, so no payment is ever taken away. */
function amountPaid({ shoot, entry, paid, studio, formats }: Pair): Difference | undefined {
  const ours = paymentsOf(studio, shoot.id);
  const more = excess(paid, netPaid(ours));
  if (more === 0) return undefined;
  const unseen = (entry.payments ?? []).filter(
    (line) => !ours.some(({ date, amount }) => date === line.date && amount === line.amount),
  );
  const lines = sumOfAmounts(unseen) <= more ? unseen : [];
  const isGap = ours.length === 0 && !shootsWithDeletedPayment(studio.trash).has(shoot.id);
  return {
    about: "amount paid",
    isGap,
    offer: () =>
      `Record a payment of ${formats.money(more)}, which makes ${formats.money(paid)} paid`,
    take(staging) {
      paymentsFor(staging.current(shoot), lines, more, staging).forEach((payment, position) =>
        // Two devices that fill in one shoot write the same records, so the money counts once.
        staging.add(
          "payment",
          payment,
          isGap ? derivedId("filledIn", shoot.id, position) : undefined,
        ),
      );
      if (shoot.unread?.includes("paid") && !entry.unread?.includes("paid"))
        staging.change(shoot, (current) => withEntered(current, { paid: true }));
    },
  };
}

function status({ shoot, entry, studio }: Pair): Difference | undefined {
  const { status } = entry.fields;
  const isAssumed = hasAssumedStatus(shoot) && !wasSetByHand(shoot, "status");
  if (!status || status === shoot.status || !(isAssumed || canMoveTo(shoot, status)))
    return undefined;
  // It is news if the event that booked it is now off, and money that was paid has to be settled.
  const isCalledOff =
    status === "cancelled" &&
    ((entry.uid !== undefined && entry.uid === shoot.importKey) ||
      paymentsOf(studio, shoot.id).length > 0);
  return {
    about: "status",
    isGap: isAssumed && !isCalledOff,
    offer: () => changeInWords("status", shoot.status, status),
    take: (staging) =>
      staging.change(shoot, (current) => ({
        status,
        ...assuming(current, { status: undefined }),
      })),
  };
}

/** A rough cell marks the shoot as if its row had come first. The row's own remark has the words. */
function roughCells({ shoot, entry, studio }: Pair): Difference | undefined {
  if (!entry.unread || wasSetByHand(shoot, "unread")) return undefined;
  const lacks = {
    price: shoot.price === 0,
    paid: paymentsOf(studio, shoot.id).length === 0,
    time: !hasStart(timingOf(shoot)),
  };
  const more = entry.unread.filter((what) => lacks[what] && !shoot.unread?.includes(what));
  if (more.length === 0) return undefined;
  return {
    about: "",
    isGap: true,
    offer: () => "",
    take: (staging) =>
      staging.change(shoot, ({ unread = [] }) => ({ unread: [...unread, ...more] })),
  };
}

export function shootDifferences(pair: Pair): Difference[] {
  const { shoot, entry } = pair;
  const by = (...rules: ((pair: Pair) => Difference | undefined)[]): Difference[] =>
    rules.flatMap((rule) => rule(pair) ?? []);
  // The app's own event is one span, in the zone of its place, and the shoot knows the rest better.
  if (shootIdInUid(entry.uid) === shoot.id)
    return shoot.coordinates || shoot.slots.length > 1 ? [] : by(time);
  const { price: _price, deposit: _deposit, status: _status, notes, ...others } = entry.fields;
  return [
    ...by(time, type, price, amountPaid, status, roughCells),
    ...fieldDifferences(shoot, others, pair),
    ...notesDifference(shoot, notes),
  ];
}
