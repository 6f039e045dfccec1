import type { Envelope } from "@/domain/records";

import { idOf, type SampleKit } from "./kit";
import { CORPORATE, NEWBORN, packageAt, PORTRAIT, WEDDING } from "./priceList";
import { POSTPONED_SHOOT } from "./shoots";

export function sampleEnquiries({ all, day, at }: SampleKit): Envelope[] {
  return all("enquiry", [
    {
      clientId: idOf("client", 10),
      date: day(15),
      typeId: WEDDING,
      package: packageAt(WEDDING, 3200),
      price: 3200,
      source: "Instagram",
      notes: "A garden wedding for ninety. They decide by the end of the month.",
      quotedOn: day(-3),
      followUpOn: day(0),
      createdAt: at(-3, "10:00"),
    },
    {
      clientId: idOf("client", 6),
      typeId: NEWBORN,
      followUpOn: day(4),
      createdAt: at(-2, "10:00"),
    },
    {
      clientId: idOf("client", 4),
      date: day(7),
      typeId: WEDDING,
      source: "A friend",
      outcome: "booked",
      shootId: idOf("shoot", 4),
      followUpOn: day(-22),
      createdAt: at(-25, "10:00"),
    },
    {
      clientId: idOf("client", 8),
      typeId: CORPORATE,
      price: 900,
      source: "Instagram",
      outcome: "lost",
      followUpOn: day(-7),
      createdAt: at(-10, "10:00"),
    },
    {
      clientId: idOf("client", 11),
      typeId: PORTRAIT,
      price: 400,
      shootId: POSTPONED_SHOOT,
      postponedAs: "confirmed",
      followUpOn: day(12),
      createdAt: at(-2, "09:00"),
    },
    {
      clientId: idOf("client", 13),
      typeId: PORTRAIT,
      date: day(35),
      miniDayId: idOf("miniDay", 1),
      source: "A friend",
      followUpOn: day(30),
      createdAt: at(-2, "11:00"),
    },
  ]);
}
