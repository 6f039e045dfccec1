import { capitalised } from "@/utils/text";

import { DELETED_CLIENT } from "../clients/clientList";
import type { Formats } from "../formats";
import { miniDayOf, miniDaysIn } from "../miniDays/miniDays";
import { toHundredths } from "../money";
import { type Balance, balanceOf, paymentsOf } from "../payments/balance";
import { balanceDueOn } from "../payments/due";
import { coordinatesInWords } from "../places/coordinates";
import type { Booking, Client, MiniDay, Shoot } from "../records";
import { shootsIn } from "../shoots/shootList";
import { typeOf } from "../shoots/shootTypes";
import { isActive } from "../shoots/status";
import type { Studio } from "../studio";
import { writeCsv } from "./csv";
import { MINI_DAY_STATUS, writeMiniDayCell } from "./miniDayNames";
import { writePaymentLines } from "./paymentLines";
import { bookingKeyOf, clientKeyOf } from "./rowKeys";
import { asPhone, asText, onOneLine } from "./spreadsheetText";

/** It has either a day, or a shoot with its balance. */
interface Row {
  booking: Shoot | MiniDay;
  day?: MiniDay;
  shoot?: Shoot;
  balance?: Balance;
  client?: Client;
  /** Only on a client's first row, since they can be long. */
  clientNotes?: string;
}

/** Empty where Start and End say it all. */
function slotLines({ slots }: Booking): string {
  if (slots.length === 1 && !slots[0]?.label && !slots[0]?.endsNextDay) return "";
  return slots
    .map(({ start, end, label }) => onOneLine(`${start}-${end} ${label ?? ""}`))
    .join("\n");
}

/** A row for each shoot, then one for each mini-session day, whose prices stay out of the sums. */
export function shootsCsv(studio: Studio, formats: Formats): Promise<string[]> {
  const { editableMoney: money } = formats;
  const currency = asText(formats.currency);
  const introduced = new Set<Client | undefined>();

  function rowOf(booking: Shoot | MiniDay): Row {
    if (booking.kind === "miniDay") return { booking, day: booking };
    const client = studio.client.get(booking.clientId);
    const clientNotes = introduced.has(client) ? undefined : client?.notes;
    introduced.add(client);
    return { booking, shoot: booking, balance: balanceOf(studio, booking), client, clientNotes };
  }

  return writeCsv(
    [...shootsIn(studio), ...miniDaysIn(studio, {})],
    rowOf,
    {
      Date: ({ booking }) => booking.date,
      Start: ({ booking }) => booking.slots[0]?.start,
      End: ({ booking }) => booking.slots.at(-1)?.end,
      Client: ({ day, client }) => asText(day?.title ?? client?.name ?? DELETED_CLIENT),
      Phone: ({ client }) => asPhone(client?.phone),
      "E-mail": ({ client }) => asText(client?.email),
      Type: ({ booking }) => asText(typeOf(studio, booking).name),
      Status: ({ shoot }) => (shoot ? capitalised(shoot.status) : MINI_DAY_STATUS),
      Location: ({ booking }) => asText(booking.location),
      "Travel minutes": ({ booking }) => booking.travelMinutes,
      Currency: () => currency,
      Total: ({ balance }) => balance && money(balance.total),
      Deposit: ({ balance }) => balance && money(balance.deposit),
      Paid: ({ balance }) => balance && money(balance.paidAmount),
      Remaining: ({ shoot, balance }) =>
        shoot && balance && (isActive(shoot) ? money(balance.remaining) : 0),
      "Balance due on": ({ shoot }) => shoot && balanceDueOn(shoot),
      "Payment history": ({ shoot }) =>
        shoot && writePaymentLines(paymentsOf(studio, shoot.id), formats),
      "Turnaround days": ({ shoot }) => shoot?.turnaroundDays,
      "Delivered on": ({ shoot }) => shoot?.deliveredOn,
      "Gallery link": ({ shoot }) => asText(shoot?.galleryUrl),
      Coordinates: ({ booking }) => asText(coordinatesInWords(booking.coordinates)),
      "Mini-session day": ({ booking }) => {
        const day = booking.kind === "shoot" ? miniDayOf(studio, booking) : booking;
        return asText(day && writeMiniDayCell(studio, day, booking.date));
      },
      "Slot price": ({ day }) => day && money(toHundredths(day.price)),
      "Slot deposit": ({ day }) => day && money(toHundredths(day.deposit)),
      Slots: ({ booking }) => asText(slotLines(booking)),
      Notes: ({ shoot }) => asText(shoot?.notes),
      "Social handle": ({ client }) => asText(client?.social),
      "About the client": ({ clientNotes }) => asText(clientNotes),
      Birthday: ({ client }) => asText(client?.birthday),
      "Client address": ({ client }) => asText(client?.address),
      "Client tax number": ({ client }) => asText(client?.taxNumber),
      "Client key": ({ client }) => client && clientKeyOf(studio, client),
      "Shoot key": ({ booking }) => bookingKeyOf(booking),
    },
    formats,
  );
}
