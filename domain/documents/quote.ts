import { onLines } from "@/utils/text";

import type { Surroundings } from "../describe";
import { dayAskedFor } from "../enquiries/enquiries";
import { includedIn, type Quote, taxOnOffer, workAskedFor } from "../enquiries/quotes";
import { durationInWords } from "../time";
import type { ClientDocument } from "./document";
import { aboutClient, senderOf } from "./parts";

export function quoteAsDocument(
  { enquiry, offers, standsUntil }: Quote,
  { studio, formats, today }: Surroundings,
): ClientDocument {
  const [client, day] = [studio.client.get(enquiry.clientId), dayAskedFor(studio, enquiry)];
  const { exactMoney, fullDay, shortDay } = formats;
  return {
    title: "Quote",
    references: [shortDay(today)],
    sender: senderOf(studio),
    recipient: client && aboutClient(client),
    subject: {
      heading: "Shoot",
      lead: workAskedFor(studio, enquiry),
      text: day && fullDay(day),
    },
    choices: offers.map((offer) => ({
      label: offer.name,
      detail: offer.minutes ? durationInWords(offer.minutes) : undefined,
      amount: offer.bill.total,
      terms: onLines(
        taxOnOffer(offer, studio, { ...formats, money: exactMoney }),
        offer.deposit > 0 && `Deposit to book: ${exactMoney(offer.deposit)}`,
      ),
      points: includedIn(offer),
    })),
    lines: [],
    sums: [],
    ledgers: [],
    closing: [
      {
        heading: "To book",
        lead: `This offer stands until ${fullDay(standsUntil)}.`,
        text:
          offers.length > 1
            ? "Just reply with the package that you would like."
            : "Just reply to say that you would like to go ahead.",
      },
    ],
  };
}
