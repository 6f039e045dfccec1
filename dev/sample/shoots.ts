import type { Booking, Content, Coordinates, Envelope, Shoot } from "@/domain/records";
import { seriesOf } from "@/domain/shoots/slotSeries";

import { BOOKINGS } from "./bookings";
import { idOf, type SampleKit } from "./kit";
import { packageAt, PORTRAIT } from "./priceList";
import { TAX } from "./settings";

const slotsAt = (times: string): Shoot["slots"] =>
  times.split(" ").map((span, order) => {
    const [start, end] = [span.slice(0, 5), span.slice(6)];
    return { id: `slot-${order}`, start, end, order, ...(end < start && { endsNextDay: true }) };
  });

function bookedShoots({ day, at }: SampleKit, garden: Coordinates): Content<Shoot>[] {
  const details: Record<number, Partial<Shoot>> = {
    0: { notes: "Wants a few with the dog. Meet at the east gate." },
    1: { tax: TAX },
    6: {
      instalments: [4, 34].map((daysAway) => ({
        id: `instalment-${daysAway}`,
        amount: 300,
        dueOn: day(daysAway),
      })),
    },
    14: { deliveredOn: day(-60), galleryUrl: "https://gallery.example.com/berg" },
  };
  return BOOKINGS.map(
    (
      [daysAway, client, typeId, times, location, travelMinutes, price, deposit, , status],
      number,
    ) => ({
      clientId: idOf("client", client),
      typeId,
      date: day(daysAway),
      slots: slotsAt(times),
      location,
      coordinates: location === "Rosendal Garden" ? garden : undefined,
      travelMinutes,
      package: packageAt(typeId, price),
      price,
      deposit,
      status,
      turnaroundDays: status === "completed" && daysAway > -30 ? 21 : undefined,
      createdAt: at(Math.min(daysAway, 0) - 20, "12:00"),
      ...details[number],
    }),
  );
}

/** The second day is full, and has a waiting list. */
const MINI_DAYS = [
  {
    title: "Meadow minis",
    daysAway: 14,
    location: "North Meadow",
    clients: [7, null, 8, null, null, null],
  },
  { title: "Orchard minis", daysAway: 35, location: "Mill Orchard", clients: [2, 3, 12] },
];

function miniBooking(
  { day }: SampleKit,
  { daysAway, location, clients }: (typeof MINI_DAYS)[number],
): Booking {
  const spans = seriesOf({
    start: "09:00",
    minutes: "20",
    pause: "10",
    count: `${clients.length}`,
  });
  return {
    typeId: PORTRAIT,
    date: day(daysAway),
    slots: spans.map((span, order) => ({ id: `slot-${order}`, ...span, order })),
    location,
    travelMinutes: 25,
    package: packageAt(PORTRAIT, 150),
    price: 150,
    deposit: 0,
  };
}

function miniSessions(kit: SampleKit): Content<Shoot>[] {
  return MINI_DAYS.flatMap((miniDay, number) => {
    const booking = miniBooking(kit, miniDay);
    return miniDay.clients.flatMap((client, position) =>
      client === null
        ? []
        : {
            ...booking,
            clientId: idOf("client", client),
            miniDayId: idOf("miniDay", number),
            slots: booking.slots.slice(position, position + 1),
            status: "confirmed" as const,
          },
    );
  });
}

/** The last but one is postponed, and the last came from a spreadsheet without a readable price. */
export function shootsOfSample(kit: SampleKit, garden: Coordinates): Content<Shoot>[] {
  const inStudio = {
    typeId: PORTRAIT,
    slots: slotsAt("15:00-16:00"),
    location: "Studio",
    travelMinutes: 0,
    deposit: 0,
  };
  return [
    ...bookedShoots(kit, garden),
    ...miniSessions(kit),
    {
      ...inStudio,
      clientId: idOf("client", 11),
      date: kit.day(5),
      price: 400,
      status: "cancelled",
    },
    {
      ...inStudio,
      clientId: idOf("client", 14),
      date: kit.day(40),
      price: 0,
      status: "planned",
      importKey: "sample-row",
      unread: ["price"],
      notes: "Price: TBC",
    },
  ];
}

export const POSTPONED_SHOOT = idOf("shoot", 21);

export const sampleMiniDays = (kit: SampleKit): Envelope[] =>
  kit.all(
    "miniDay",
    MINI_DAYS.map((miniDay) => ({ title: miniDay.title, ...miniBooking(kit, miniDay) })),
  );
