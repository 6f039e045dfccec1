import { clientNameOf, findClients } from "../clients/clientList";
import type { Formats } from "../formats";
import { minus } from "../money";
import type { Tax } from "../records";
import type { DayRange } from "../shoots/shootList";
import { typeOf } from "../shoots/shootTypes";
import {
  effectOf,
  type Movement,
  movementsIn,
  natureInWords,
  paymentsIn,
} from "../statistics/cash";
import { taxNameFor, taxOn, taxShareOf } from "../statistics/taxReceived";
import type { Studio } from "../studio";
import { type CsvColumns, writeCsv } from "./csv";
import { clientKeyOf } from "./rowKeys";
import { asPhone, asText } from "./spreadsheetText";

export { invoicesCsv } from "./invoicesCsv";
export { shootsCsv } from "./shootsCsv";

export function clientsCsv(studio: Studio, formats: Formats): Promise<string[]> {
  return writeCsv(
    findClients(studio, ""),
    (client) => client,
    {
      Name: ({ name }) => asText(name),
      Phone: ({ phone }) => asPhone(phone),
      "E-mail": ({ email }) => asText(email),
      "Social handle": ({ social }) => asText(social),
      Notes: ({ notes }) => asText(notes),
      Birthday: ({ birthday }) => asText(birthday),
      Address: ({ address }) => asText(address),
      "Tax number": ({ taxNumber }) => asText(taxNumber),
      "Client key": (client) => clientKeyOf(studio, client),
    },
    formats,
  );
}

/** None unless a row is taxed. They come last, so that the others always keep their places. */
function taxColumns(
  studio: Studio,
  movements: Movement[],
  { editableMoney, decimal }: Formats,
): CsvColumns<{ movement: Movement; tax?: Tax }> {
  if (!taxNameFor(studio, movements)) return {};
  return {
    "Tax name": ({ tax }) => asText(tax?.name),
    "Tax rate": ({ tax }) => tax && decimal(tax.rate),
    "Tax in amount": ({ movement, tax }) => tax && editableMoney(taxShareOf(studio, movement)),
    "Amount less tax": ({ movement }) =>
      editableMoney(minus(effectOf(movement), taxShareOf(studio, movement))),
  };
}

/** Money that went out is negative, so the Amount column adds up to the net. */
function movementsCsv(studio: Studio, movements: Movement[], formats: Formats): Promise<string[]> {
  return writeCsv(
    movements,
    (movement) => ({
      movement,
      shoot: studio.shoot.get(movement.shootId),
      tax: taxOn(studio, movement),
    }),
    {
      "Payment date": ({ movement }) => movement.date,
      Kind: ({ movement }) => natureInWords(movement),
      Amount: ({ movement }) => formats.editableMoney(effectOf(movement)),
      Method: ({ movement }) => (movement.kind === "payment" ? asText(movement.method) : ""),
      Note: ({ movement }) => asText(movement.note),
      Client: ({ shoot }) => shoot && asText(clientNameOf(studio, shoot)),
      "Shoot date": ({ shoot }) => shoot?.date,
      "Type or category": ({ movement, shoot }) =>
        asText(
          movement.kind === "expense" ? movement.category : shoot && typeOf(studio, shoot).name,
        ),
      ...taxColumns(studio, movements, formats),
    },
    formats,
  );
}

export const paymentsCsv = (studio: Studio, formats: Formats): Promise<string[]> =>
  movementsCsv(studio, paymentsIn(studio, {}), formats);

export const cashCsv = (studio: Studio, range: DayRange, formats: Formats): Promise<string[]> =>
  movementsCsv(studio, movementsIn(studio, range), formats);
