import { mapInSlices } from "@/utils/slices";
import { capitalised } from "@/utils/text";

import { clientNameOf, findClients } from "../clients/clientList";
import { dueDateOf } from "../followUp/terms";
import type { Formats } from "../formats";
import { miniDayOf } from "../miniDays/miniDays";
import { balanceOf } from "../payments/balance";
import { coordinatesInWords } from "../places/coordinates";
import type { Shoot } from "../records";
import { type DayRange, shootsIn } from "../shoots/shootList";
import { typeOf } from "../shoots/shootTypes";
import { isActive } from "../shoots/status";
import { effectOf, type Movement, movementsIn, natureOf, paymentsIn } from "../statistics/cash";
import type { Studio } from "../studio";
import { writeCsv } from "./csv";
import { asText } from "./spreadsheetText";

export function clientsCsv(studio: Studio, formats: Formats): Promise<string> {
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
  if (slots.length === 1 && !slots[0]?.label && !slots[0]?.endsNextDay) return "";
  return slots.map(({ start, end, label }) => `${start}-${end} ${label ?? ""}`.trim()).join("\n");
}

export async function shootsCsv(studio: Studio, formats: Formats): Promise<string> {
  const { editableMoney: money } = formats;
  return writeCsv(
    await mapInSlices(shootsIn(studio), (shoot) => ({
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
      "Balance due on": ({ shoot }) => dueDateOf(shoot),
      "Turnaround days": ({ shoot }) => shoot.turnaroundDays,
      "Delivered on": ({ shoot }) => shoot.deliveredOn,
      "Gallery link": ({ shoot }) => asText(shoot.galleryUrl),
      Coordinates: ({ shoot }) => asText(coordinatesInWords(shoot.coordinates)),
      "Mini-session day": ({ shoot }) => asText(miniDayOf(studio, shoot)?.title),
      Slots: ({ shoot }) => asText(slotLines(shoot)),
      Notes: ({ shoot }) => asText(shoot.notes),
    },
    formats,
  );
}

/** Money that went out is negative, so the Amount column adds up to the net. */
async function movementsCsv(
  studio: Studio,
  movements: Movement[],
  formats: Formats,
): Promise<string> {
  return writeCsv(
    await mapInSlices(movements, (movement) => ({
      movement,
      shoot: studio.shoot.get(movement.shootId),
    })),
    {
      "Payment date": ({ movement }) => movement.date,
      Kind: ({ movement }) => natureOf(movement),
      Amount: ({ movement }) => formats.editableMoney(effectOf(movement)),
      Method: ({ movement }) => (movement.kind === "payment" ? asText(movement.method) : ""),
      Note: ({ movement }) => asText(movement.note),
      Client: ({ shoot }) => shoot && asText(clientNameOf(studio, shoot)),
      "Shoot date": ({ shoot }) => shoot?.date,
      "Type or category": ({ movement, shoot }) =>
        asText(
          movement.kind === "expense" ? movement.category : shoot && typeOf(studio, shoot).name,
        ),
    },
    formats,
  );
}

export const paymentsCsv = (studio: Studio, formats: Formats): Promise<string> =>
  movementsCsv(studio, paymentsIn(studio, {}), formats);

export const cashCsv = (studio: Studio, range: DayRange, formats: Formats): Promise<string> =>
  movementsCsv(studio, movementsIn(studio, range), formats);
