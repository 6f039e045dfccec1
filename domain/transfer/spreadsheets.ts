import { sortedBy } from "@/utils/collections";
import { capitalised } from "@/utils/text";

import { clientNameOf, findClients } from "../clients/clientList";
import type { Formats } from "../formats";
import { toHundredths } from "../money";
import { balanceOf, paymentsOf } from "../payments/balance";
import type { Shoot } from "../records";
import { shootsIn } from "../shoots/shootList";
import { typeOf } from "../shoots/shootTypes";
import { isActive } from "../shoots/status";
import type { Studio } from "../studio";
import { writeCsv } from "./csv";
import { asText } from "./spreadsheetText";

export function clientsCsv(studio: Studio, formats: Formats): string {
  return writeCsv(
    findClients(studio, ""),
    {
      Name: ({ name }) => asText(name),
      Phone: ({ phone }) => asText(phone),
      "E-mail": ({ email }) => asText(email),
      "Social handle": ({ social }) => asText(social),
      Notes: ({ notes }) => asText(notes),
    },
    formats,
  );
}

/** Empty where Start and End say it all. */
function slotLines({ slots }: Shoot): string {
  if (slots.length === 1 && !slots[0]?.label) return "";
  return slots.map(({ start, end, label }) => `${start}-${end} ${label ?? ""}`.trim()).join("\n");
}

export function shootsCsv(studio: Studio, formats: Formats): string {
  const { editableMoney: money } = formats;
  return writeCsv(
    shootsIn(studio).map((shoot) => ({
      shoot,
      balance: balanceOf(studio, shoot),
      client: studio.client.get(shoot.clientId),
    })),
    {
      Date: ({ shoot }) => shoot.date,
      Start: ({ shoot }) => shoot.slots[0]?.start,
      End: ({ shoot }) => shoot.slots.at(-1)?.end,
      Client: ({ shoot }) => asText(clientNameOf(studio, shoot)),
      Phone: ({ client }) => asText(client?.phone),
      "E-mail": ({ client }) => asText(client?.email),
      Type: ({ shoot }) => asText(typeOf(studio, shoot).name),
      Status: ({ shoot }) => capitalised(shoot.status),
      Location: ({ shoot }) => asText(shoot.location),
      "Travel minutes": ({ shoot }) => shoot.travelMinutes,
      Price: ({ balance }) => money(balance.price),
      Deposit: ({ balance }) => money(balance.deposit),
      Paid: ({ balance }) => money(balance.paid),
      Remaining: ({ shoot, balance }) => (isActive(shoot) ? money(balance.remaining) : 0),
      Slots: ({ shoot }) => asText(slotLines(shoot)),
      Notes: ({ shoot }) => asText(shoot.notes),
    },
    formats,
  );
}

export function paymentsCsv(studio: Studio, formats: Formats): string {
  const rows = shootsIn(studio).flatMap((shoot) =>
    paymentsOf(studio, shoot.id).map((payment) => ({ shoot, payment })),
  );
  return writeCsv(
    sortedBy(rows, ({ payment }) => payment.date),
    {
      "Payment date": ({ payment }) => payment.date,
      Amount: ({ payment }) => formats.editableMoney(toHundredths(payment.amount)),
      Method: ({ payment }) => asText(payment.method),
      Note: ({ payment }) => asText(payment.note),
      Client: ({ shoot }) => asText(clientNameOf(studio, shoot)),
      "Shoot date": ({ shoot }) => shoot.date,
      "Shoot type": ({ shoot }) => asText(typeOf(studio, shoot).name),
    },
    formats,
  );
}
