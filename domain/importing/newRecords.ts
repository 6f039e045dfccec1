// The records that an entry becomes.
import { clientFromForm } from "../clients/clientForm";
import { usualDueDays } from "../followUp/terms";
import { excess, type Hundredths } from "../money";
import { sumOfAmounts } from "../payments/balance";
import type { Booking, Client, Content, Payment, Shoot } from "../records";
import { undatedPayment } from "../shoots/amountPaid";
import type { Studio } from "../studio";
import type { PaymentLine } from "../transfer/paymentLines";
import { importKeyOf } from "./alreadyHere";
import { assumedTime, statusByDate, timingIn, unlessEmpty } from "./assumed";
import type { Mention, ParsedBooking, ParsedMiniDay, ParsedShoot } from "./parsedFile";
import type { Staging } from "./staging";

export const addClient = (
  { client }: Mention,
  marks: Pick<Client, "importKey" | "assumedName">,
  staging: Staging,
): string => staging.add("client", { ...clientFromForm(client), ...marks, createdAt: staging.now });

const bookingOf = (
  { typeName, date, slots, fields }: ParsedBooking,
  staging: Staging,
): Booking => ({
  typeId: staging.typeIdFor(typeName),
  date,
  slots: slots.map((slot, order) => ({ id: staging.newId(), ...slot, order })),
  travelMinutes: 0,
  price: 0,
  deposit: 0,
  ...fields,
});

export const addMiniDay = (day: ParsedMiniDay, staging: Staging): string =>
  staging.add("miniDay", {
    ...bookingOf(day, staging),
    title: day.title,
    importKey: importKeyOf(day),
  });

/** Those that are listed, and one for what they leave of the sum. */
export function paymentsFor(
  shoot: Pick<Shoot, "id" | "date">,
  lines: PaymentLine[],
  sum: Hundredths,
  staging: Staging,
): Content<Payment>[] {
  const listed = lines.map((line, position) => ({
    ...line,
    shootId: shoot.id,
    // A millisecond apart, so that those of one day keep their order.
    createdAt: new Date(Date.parse(staging.now) + position).toISOString(),
  }));
  const rest = excess(sum, sumOfAmounts(lines));
  const unlisted = sum > 0 && rest > 0 ? [undatedPayment(shoot, rest, staging)] : [];
  return [...listed, ...unlisted].map((payment) => ({ ...payment, imported: true }));
}

export function addShoot(
  entry: ParsedShoot,
  links: Pick<Shoot, "clientId" | "miniDayId" | "miniDate" | "alikeBefore">,
  paid: Hundredths,
  studio: Studio,
  staging: Staging,
): void {
  const { date, slots, fields, payments = [], unread = [] } = entry;
  const booking = bookingOf(entry, staging);
  const status = fields.status ?? statusByDate(date, staging.today);
  const id = staging.add("shoot", {
    ...booking,
    ...links,
    dueDays: (fields.dueDays ?? usualDueDays(studio, booking.typeId)) || undefined,
    status,
    importKey: importKeyOf(entry),
    unread: unread.length > 0 ? unread : undefined,
    assumed: unlessEmpty({
      ...assumedTime(timingIn(entry), slots),
      status: fields.status ? undefined : status,
    }),
    createdAt: staging.now,
  });
  for (const payment of paymentsFor({ id, date }, payments, paid, staging))
    staging.add("payment", payment);
}
