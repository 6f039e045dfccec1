import type { Envelope } from "@/domain/records";

import { BOOKINGS } from "./bookings";
import { idOf, type SampleKit } from "./kit";

export function sampleMoney({ all, day, at }: SampleKit): Envelope[] {
  const payments = BOOKINGS.flatMap(([daysAway, , , , , , , deposit, paid], number) =>
    [
      { amount: Math.min(deposit, paid), date: day(Math.min(daysAway, 0) - 18) },
      { amount: paid - deposit, date: day(Math.min(daysAway, -2)) },
    ]
      .filter(({ amount }) => amount > 0)
      .map((payment) => ({ shootId: idOf("shoot", number), ...payment, method: "Bank transfer" })),
  );

  return [
    ...all("extra", [
      {
        shootId: idOf("shoot", 6),
        title: "Class prints",
        amount: 12,
        quantity: 30,
        createdAt: at(-20, "12:05"),
      },
      {
        shootId: idOf("shoot", 6),
        title: "Booked early",
        amount: -60,
        createdAt: at(-20, "12:10"),
      },
      {
        shootId: idOf("shoot", 14),
        title: "Album",
        amount: 450,
        dueOn: day(-36),
        createdAt: at(-50, "12:00"),
      },
    ]),
    ...all("payment", [
      ...payments,
      { shootId: idOf("shoot", 14), amount: 450, date: day(-45), method: "Card", note: "Album" },
      {
        shootId: idOf("shoot", 13),
        amount: -50,
        takesOff: 50,
        date: day(-55),
        note: "For the late gallery",
      },
    ]),
    ...all("expense", [
      {
        date: day(-4),
        amount: 24.5,
        category: "Travel",
        note: "Parking",
        shootId: idOf("shoot", 9),
      },
      { date: day(-30), amount: 420, category: "Gear", note: "Second flash" },
      { date: day(-95), amount: 350, category: "Assistant", shootId: idOf("shoot", 14) },
    ]),
  ];
}
