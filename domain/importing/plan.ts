import { mapInSlices } from "@/utils/slices";
import { counted } from "@/utils/text";

import { OTHER_TYPE } from "../builtIns";
import { clientFromForm } from "../clients/clientForm";
import { type Change, create, type EditContext } from "../edits";
import { usualDueDays } from "../followUp/terms";
import { excess, type Hundredths, NO_MONEY, toHundredths } from "../money";
import { sumOfAmounts } from "../payments/balance";
import type { Booking, Content, Kind, RecordOf } from "../records";
import { pinCurrency } from "../settings";
import { undatedPayment } from "../shoots/amountPaid";
import { shootsOn } from "../shoots/shootList";
import { typeKey, typeNamed } from "../shoots/shootTypes";
import type { Studio } from "../studio";
import type { Day } from "../time";
import { importKeyOf } from "./alreadyHere";
import { clientQuestions, matchClients } from "./clientMatcher";
import { matchMiniDays } from "./miniDayMatcher";
import type {
  GivenAnswers,
  ImportQuestion,
  ParsedBooking,
  ParsedEntry,
  ParsedShoot,
} from "./parsedFile";

const WERE_THEY_PAID = "pastShootsPaid";

export interface Plan {
  changes: Change[];
  /** The kind of each record that is added. */
  kinds: Kind[];
}

const isShoot = (entry: ParsedEntry): entry is ParsedShoot => entry.kind === "shoot";

const paymentIsUnknown = ({ paid, date, fields }: ParsedShoot, today: Day): boolean =>
  paid === undefined && date < today && Boolean(fields.price) && fields.status !== "cancelled";

/** Such an event is most likely that shoot itself, under another title. */
export const isOnBookedDay = (entry: ParsedEntry, studio: Studio): boolean =>
  isShoot(entry) && shootsOn(studio, entry.date).length > 0;

/** What has to be asked before these entries can be added. */
export async function questionsBeforeImport(
  entries: ParsedEntry[],
  studio: Studio,
  today: Day,
): Promise<ImportQuestion[]> {
  const shoots = entries.filter(isShoot);
  const unknown = shoots.filter((shoot) => paymentIsUnknown(shoot, today)).length;
  const paid = {
    id: WERE_THEY_PAID,
    question: "The file doesn't say what was paid. Were its past shoots paid in full?",
    answers: { yes: `Yes, mark ${counted(unknown, "shoot")} paid`, no: "No, leave unpaid" },
  };
  return [...(unknown > 0 ? [paid] : []), ...(await clientQuestions(shoots, studio))];
}

/** An import only ever creates, so its Undo can't touch what was there before. */
export async function planImport(
  entries: ParsedEntry[],
  answers: GivenAnswers,
  currency: string,
  studio: Studio,
  context: EditContext,
): Promise<Plan> {
  const { today, now: createdAt, newId } = context;
  const hasPrices = entries.some((entry) => "fields" in entry && entry.fields.price);
  const plan: Plan = { changes: hasPrices ? pinCurrency(studio, currency) : [], kinds: [] };
  const addedTypes = new Map<string, string>();

  function add<K extends Kind>(kind: K, content: Content<RecordOf<K>>): string {
    const id = newId();
    plan.changes.push(create(kind, id, content));
    plan.kinds.push(kind);
    return id;
  }

  const clientIds = await matchClients(
    entries.filter(isShoot),
    studio,
    answers,
    ({ client, identity }) =>
      add("client", { ...clientFromForm(client), importKey: identity?.key, createdAt }),
  );

  function typeIdFor(name: string): string {
    const known = name
      ? (typeNamed(studio, name)?.id ?? addedTypes.get(typeKey(name)))
      : OTHER_TYPE.id;
    const id = known ?? add("shootType", { name, builtIn: false });
    addedTypes.set(typeKey(name), id);
    return id;
  }

  function paidFor(entry: ParsedShoot): Hundredths {
    const inFull = paymentIsUnknown(entry, today) && answers[WERE_THEY_PAID] === "yes";
    return inFull
      ? toHundredths(entry.fields.price ?? 0)
      : (entry.paid ?? entry.depositPaid ?? NO_MONEY);
  }

  const bookingOf = ({ typeName, date, slots, fields }: ParsedBooking): Booking => ({
    typeId: typeIdFor(typeName),
    date,
    slots: slots.map((slot, order) => ({ id: newId(), ...slot, order })),
    travelMinutes: 0,
    price: 0,
    deposit: 0,
    ...fields,
  });

  const miniDayIds = await matchMiniDays(entries, studio, (day) =>
    add("miniDay", { ...bookingOf(day), title: day.title, importKey: importKeyOf(day) }),
  );

  function addPayments(shootId: string, entry: ParsedShoot): void {
    const { date, payments = [] } = entry;
    payments.forEach((payment, position) => {
      // A millisecond apart, so that those of one day keep their order.
      const stamp = new Date(Date.parse(createdAt) + position).toISOString();
      add("payment", { ...payment, shootId, createdAt: stamp });
    });
    const paid = paidFor(entry);
    const unlisted = excess(paid, sumOfAmounts(payments));
    if (paid > 0 && unlisted > 0)
      add("payment", undatedPayment({ id: shootId, date }, unlisted, context));
  }

  function addShoot(entry: ParsedShoot): void {
    const { date, fields } = entry;
    const booking = bookingOf(entry);
    const id = add("shoot", {
      ...booking,
      clientId: clientIds.get(entry) as string,
      miniDayId: miniDayIds.get(entry),
      dueDays: (fields.dueDays ?? usualDueDays(studio, booking.typeId)) || undefined,
      status: fields.status ?? (date < today ? "completed" : "planned"),
      importKey: importKeyOf(entry),
      createdAt,
    });
    addPayments(id, entry);
  }

  await mapInSlices(entries, (entry) => {
    if (isShoot(entry)) addShoot(entry);
    else if (entry.kind === "client")
      add("client", { ...clientFromForm(entry.client), importKey: importKeyOf(entry), createdAt });
  });
  return plan;
}
