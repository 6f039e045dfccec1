import { groupBy, sortedBy } from "@/utils/collections";
import { mapInSlices } from "@/utils/slices";
import { counted } from "@/utils/text";

import { OTHER_TYPE } from "../builtIns";
import { clientFromForm } from "../clients/clientForm";
import { type Change, create, type EditContext } from "../edits";
import { dueDaysAtBooking } from "../followUp/terms";
import { miniDaysOn } from "../miniDays/miniDays";
import { type Hundredths, NO_MONEY, toHundredths } from "../money";
import { undatedPayment } from "../payments/paymentEdits";
import type { Content, Kind, RecordOf } from "../records";
import { pinCurrency } from "../settings";
import { shootsOn } from "../shoots/shootList";
import { typeKey, typeNamed } from "../shoots/shootTypes";
import { MOST_SLOTS, slotProblems } from "../shoots/slots";
import type { Studio } from "../studio";
import type { Day } from "../time";
import { importKeyOf } from "./alreadyHere";
import { clientPoints, matchClients } from "./clientMatcher";
import type { Found, FoundShoot, GivenAnswers, OpenPoint } from "./reading";

const WERE_THEY_PAID = "The file doesn't say what was paid. Were its past shoots paid in full?";

export interface Plan {
  changes: Change[];
  /** The kind of each record that is added. */
  kinds: Kind[];
}

const isShoot = (entry: Found): entry is FoundShoot => entry.found === "shoot";

const paymentIsUnknown = ({ paid, date, fields }: FoundShoot, today: Day): boolean =>
  paid === undefined && date < today && Boolean(fields.price) && fields.status !== "cancelled";

/** Such an event is most likely that shoot itself, under another title. */
export const isOnBookedDay = (entry: Found, studio: Studio): boolean =>
  isShoot(entry) && shootsOn(studio, entry.date).length > 0;

/** What has to be asked before these entries can be added. */
export async function pointsToSettle(
  entries: Found[],
  studio: Studio,
  today: Day,
): Promise<OpenPoint[]> {
  const shoots = entries.filter(isShoot);
  const unknown = shoots.filter((shoot) => paymentIsUnknown(shoot, today)).length;
  const paid = {
    question: WERE_THEY_PAID,
    answers: { yes: `Yes, mark ${counted(unknown, "shoot")} paid`, no: "No, leave unpaid" },
  };
  return [
    ...(unknown > 0 ? [paid] : []),
    ...(await clientPoints(
      shoots.map(({ client }) => client),
      studio,
    )),
  ];
}

/** An import only ever creates, so its Undo can't touch what was there before. */
export async function planImport(
  entries: Found[],
  answers: GivenAnswers,
  currency: string,
  studio: Studio,
  context: EditContext,
): Promise<Plan> {
  const { today, now: createdAt, newId } = context;
  const hasPrices = entries.some((entry) => isShoot(entry) && entry.fields.price);
  const plan: Plan = { changes: hasPrices ? pinCurrency(studio, currency) : [], kinds: [] };
  const addedTypes = new Map<string, string>();

  function add<K extends Kind>(kind: K, content: Content<RecordOf<K>>): string {
    const id = newId();
    plan.changes.push(create(kind, id, content));
    plan.kinds.push(kind);
    return id;
  }

  const clientIds = await matchClients(
    entries.filter(isShoot).map(({ client }) => client),
    studio,
    answers,
    (client) => add("client", { ...clientFromForm(client), createdAt }),
  );

  function typeIdFor(name: string): string {
    const known = name
      ? (typeNamed(studio, name)?.id ?? addedTypes.get(typeKey(name)))
      : OTHER_TYPE.id;
    const id = known ?? add("shootType", { name, builtIn: false });
    addedTypes.set(typeKey(name), id);
    return id;
  }

  function paidFor(entry: FoundShoot): Hundredths {
    const inFull = paymentIsUnknown(entry, today) && answers[WERE_THEY_PAID] === "yes";
    return inFull
      ? toHundredths(entry.fields.price ?? 0)
      : (entry.paid ?? entry.depositPaid ?? NO_MONEY);
  }

  const dayKey = (entry: FoundShoot): string | undefined =>
    entry.miniDayTitle ? entry.date + entry.miniDayTitle : undefined;
  const sittings = groupBy(entries.filter(isShoot), dayKey);
  const miniDayIds = new Map<string | undefined, string>();

  /** A table lists only what was booked, so the day is made with just those slots. */
  function miniDayIdFor(entry: FoundShoot): string | undefined {
    const { miniDayTitle: title, date, typeName } = entry;
    if (!title) return undefined;
    const known =
      miniDayIds.get(dayKey(entry)) ??
      miniDaysOn(studio, date).find((day) => day.title === title)?.id;
    if (known) return known;
    const { location, coordinates, travelMinutes = 0, price = 0, deposit = 0 } = entry.fields;
    const spans = sortedBy(
      (sittings.get(date + title) ?? []).flatMap(({ slots }) => slots),
      ({ start }) => start,
    ).slice(0, MOST_SLOTS);
    const problems = slotProblems(spans);
    const slots = spans
      .filter((_, at) => !problems[at])
      .map((span, order) => ({ id: newId(), ...span, label: undefined, order }));
    const id = add("miniDay", {
      title,
      date,
      typeId: typeIdFor(typeName),
      slots,
      location,
      coordinates,
      travelMinutes,
      price,
      deposit,
    });
    miniDayIds.set(dayKey(entry), id);
    return id;
  }

  function addShoot(entry: FoundShoot): void {
    const { date, fields } = entry;
    const id = add("shoot", {
      clientId: clientIds.get(entry.client) as string,
      typeId: typeIdFor(entry.typeName),
      date,
      slots: entry.slots.map((slot, order) => ({ id: newId(), ...slot, order })),
      miniDayId: miniDayIdFor(entry),
      travelMinutes: 0,
      price: 0,
      deposit: 0,
      ...fields,
      dueDays:
        (fields.dueDays ??
          dueDaysAtBooking(studio, { typeId: typeIdFor(entry.typeName), date }, today)) ||
        undefined,
      status: fields.status ?? (date < today ? "completed" : "planned"),
      importKey: importKeyOf(entry),
      createdAt,
    });
    if (paidFor(entry) > 0) add("payment", undatedPayment({ id, date }, paidFor(entry), context));
  }

  await mapInSlices(entries, (entry) => {
    if (isShoot(entry)) addShoot(entry);
    else if (entry.found === "client")
      add("client", { ...clientFromForm(entry.client), importKey: importKeyOf(entry), createdAt });
  });
  return plan;
}
