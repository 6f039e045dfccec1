import type { ItemContent } from "@/domain/checklists/items";
import {
  BOOKED,
  PAYMENT_DUE,
  PICTURES_READY,
  SEE_YOU_SOON,
} from "@/domain/messages/builtInMessages";
import type {
  BookedPackage,
  ChecklistItem,
  Content,
  Envelope,
  Kind,
  RecordOf,
  ShootStatus,
} from "@/domain/records";
import { seriesOf } from "@/domain/shoots/slotSeries";
import { type Day, daysAfter, instantOf } from "@/domain/time";

// Everyone here is made up.
const CLIENTS = [
  "Mara Lind",
  "Northwind Studio",
  "Zoë Hart",
  "Ines Duarte",
  "Amara and Tom Okafor",
  "Émile Roy",
  "Priya Nair",
  "Eva Berg",
  "Mateo Silva",
  "Harbour Dance School",
  "Lena Voss",
];

const idOf = (kind: Kind, number: number): string => `sample-${kind}-${number}`;

const [PORTRAIT, WEDDING, CORPORATE, NEWBORN] = [
  "type-portrait",
  "type-wedding",
  "type-corporate-event",
  idOf("shootType", 0),
];

type Booking = [
  daysAway: number,
  client: number,
  typeId: string,
  times: string,
  location: string,
  travelMinutes: number,
  price: number,
  deposit: number,
  paid: number,
  status: ShootStatus,
];

const BOOKINGS: Booking[] = [
  [0, 0, PORTRAIT, "09:30-10:30", "Rosendal Garden", 30, 800, 200, 200, "confirmed"],
  [0, 1, CORPORATE, "13:00-15:00", "Pier 4", 25, 1200, 300, 1200, "confirmed"],
  [0, 2, PORTRAIT, "19:30-20:30", "Old Harbour", 20, 350, 100, 0, "planned"],
  [3, 3, NEWBORN, "10:00-12:00", "At home", 15, 450, 150, 50, "confirmed"],
  [7, 4, WEDDING, "12:00-15:00 17:00-23:00", "Lakeside Manor", 55, 3200, 800, 800, "confirmed"],
  [12, 5, PORTRAIT, "14:00-15:00", "Studio", 0, 300, 0, 0, "planned"],
  [16, 9, PORTRAIT, "10:00-11:00 11:00-12:00 13:00-14:00", "Hall", 20, 900, 250, 250, "confirmed"],
  [21, 6, WEDDING, "11:00-16:00", "City Hall", 20, 2400, 600, 2400, "confirmed"],
  [27, 1, CORPORATE, "09:00-12:00", "Pier 4", 25, 900, 0, 0, "planned"],
  [-4, 7, PORTRAIT, "16:00-17:00", "Rosendal Garden", 30, 400, 100, 400, "completed"],
  [-9, 5, PORTRAIT, "11:00-12:00", "Studio", 0, 300, 0, 0, "cancelled"],
  [-18, 4, PORTRAIT, "18:00-19:30", "Old Harbour", 20, 550, 150, 550, "completed"],
  [-41, 1, CORPORATE, "17:00-21:00", "Grand Hotel", 35, 1500, 400, 400, "completed"],
  [-66, 3, PORTRAIT, "10:00-11:00", "Studio", 0, 350, 100, 350, "completed"],
  [-95, 7, WEDDING, "13:00-22:00", "Birch Island", 70, 2900, 700, 2900, "completed"],
  [-130, 0, PORTRAIT, "12:00-13:00", "Studio", 0, 400, 100, 400, "completed"],
];

const PACKAGES = (
  [
    [PORTRAIT, "Mini", 150, 0, 20, "5 edited pictures"],
    [PORTRAIT, "Classic", 800, 200, 60, "30 edited pictures\nOnline gallery"],
    [WEDDING, "Half day", 2400, 600, 300, "250 edited pictures\nOnline gallery"],
    [WEDDING, "Full day", 3200, 800, 540, "Two photographers\n500 edited pictures"],
  ] as const
).map(([typeId, name, price, deposit, minutes, includes]) => ({
  typeId,
  name,
  price,
  deposit,
  minutes,
  includes,
}));

function packageAt(typeId: string, price: number): BookedPackage | undefined {
  const listed = PACKAGES.find((each) => each.typeId === typeId && each.price === price);
  return listed && { name: listed.name, includes: listed.includes };
}

const PORTRAIT_KIT = ["85 mm lens", "Reflector", "Spare batteries"];
const WEDDING_KIT = [
  "Two camera bodies",
  "Flashes and triggers",
  "Empty cards",
  "Family shot list",
  "Umbrella",
];

const RUN_SHEET: ItemContent[] = [
  { time: "12:00", text: "Getting ready", place: "8 Linden Row" },
  { time: "12:45", text: "First look" },
  { time: "13:30", text: "Ceremony", place: "St Anne’s Chapel" },
  { time: "14:30", text: "Family groups" },
  { text: "With the grandparents" },
  { text: "With brothers and sisters" },
  { time: "17:00", text: "Drinks", place: "Lakeside Manor" },
  { time: "18:00", text: "Dinner and toasts" },
  { time: "21:00", text: "Portraits by the lake" },
  { time: "21:30", text: "First dance" },
  { time: "22:45", text: "Sparklers" },
];

const WEDDING_STEPS: ItemContent[] = [
  { text: "Scout the venue", dueDays: -14 },
  { text: "Call about the last details", dueDays: -5 },
  { text: "Confirm the time and place", dueDays: -2, messageId: SEE_YOU_SOON.id },
  { text: "Back up the cards", dueDays: 1 },
  { text: "Send a sneak peek", dueDays: 2 },
  { text: "Send the gallery", dueDays: 42, messageId: PICTURES_READY.id },
];

const SESSION_STEPS: ItemContent[] = [
  { text: "Say what to wear", dueDays: -14 },
  { text: "Confirm the time and place", dueDays: -3, messageId: SEE_YOU_SOON.id },
  { text: "Back up the cards", dueDays: 1 },
  { text: "Send a sneak peek", dueDays: 3 },
  { text: "Send the gallery", dueDays: 21, messageId: PICTURES_READY.id },
];

const itemsOf = (items: (string | ItemContent)[]): ChecklistItem[] =>
  items.map((item, order) => ({
    id: `item-${order}`,
    order,
    ...(typeof item === "string" ? { text: item } : item),
  }));

/** A believable studio around a given day. */
export function sampleStudio(today: Day): Envelope[] {
  const day = (offset: number): Day => daysAfter(today, offset);
  const at = (offset: number, time: string): string => instantOf(day(offset), time).toISOString();
  const updatedAt = at(-2, "12:00");
  const all = <K extends Kind>(kind: K, contents: Content<RecordOf<K>>[]): Envelope[] =>
    contents.map((content, number) => ({
      kind,
      id: idOf(kind, number),
      updatedAt,
      deleted: false,
      ...content,
    }));

  const shoots = BOOKINGS.map(
    (
      [daysAway, client, typeId, times, location, travelMinutes, price, deposit, , status],
      number,
    ) => ({
      clientId: idOf("client", client),
      typeId,
      date: day(daysAway),
      slots: times.split(" ").map((span, order) => ({
        id: `slot-${order}`,
        start: span.slice(0, 5),
        end: span.slice(6),
        order,
      })),
      location,
      coordinates:
        location === "Rosendal Garden" ? { latitude: 59.327, longitude: 18.114 } : undefined,
      travelMinutes,
      package: packageAt(typeId, price),
      price,
      deposit,
      status,
      turnaroundDays: status === "completed" && daysAway > -30 ? 21 : undefined,
      notes: number === 0 ? "Wants a few with the dog. Meet at the east gate." : undefined,
      instalments:
        number === 6
          ? [4, 34].map((offset) => ({
              id: `instalment-${offset}`,
              amount: 300,
              dueOn: day(offset),
            }))
          : undefined,
      createdAt: at(Math.min(daysAway, 0) - 20, "12:00"),
    }),
  );

  const minis = {
    typeId: PORTRAIT,
    date: day(14),
    slots: seriesOf({ start: "09:00", minutes: "20", pause: "10", count: "6" }).map(
      (span, order) => ({ id: `slot-${order}`, ...span, order }),
    ),
    location: "North Meadow",
    travelMinutes: 25,
    package: packageAt(PORTRAIT, 150),
    price: 150,
    deposit: 0,
  };
  const miniSlots = [7, 8].map((client, position) => ({
    ...minis,
    clientId: idOf("client", client),
    miniDayId: idOf("miniDay", 0),
    slots: minis.slots.slice(position * 2, position * 2 + 1),
    status: "confirmed" as const,
  }));

  /** Ticked up to the day before yesterday. */
  function stepsFor(number: number): Content<RecordOf<"shootChecklist">> {
    const { date, typeId } = shoots[number] ?? minis;
    const [title, steps, template] =
      typeId === WEDDING
        ? ["Wedding steps", WEDDING_STEPS, 2]
        : ["Session steps", SESSION_STEPS, 3];
    return {
      shootId: idOf("shoot", number),
      templateId: idOf("checklistTemplate", template),
      title,
      items: itemsOf(steps).map((item) => ({
        ...item,
        done: daysAfter(date, item.dueDays ?? 0) < day(-1),
      })),
    };
  }

  const payments = BOOKINGS.flatMap(([daysAway, , , , , , , deposit, paid], number) =>
    [
      { amount: Math.min(deposit, paid), date: day(Math.min(daysAway, 0) - 18) },
      { amount: paid - deposit, date: day(Math.min(daysAway, -2)) },
    ]
      .filter(({ amount }) => amount > 0)
      .map((payment) => ({ shootId: idOf("shoot", number), ...payment, method: "Bank transfer" })),
  );

  const reworded = {
    ...SEE_YOU_SOON,
    updatedAt,
    body: SEE_YOU_SOON.body.replace("If anything", "Wear shoes that you can walk in. If anything"),
  };

  return [
    ...all(
      "client",
      CLIENTS.map((name, number) => ({
        name,
        phone: `+1 202 555 01${10 + number * 7}`,
        email: `${name.split(" ").at(-1)?.toLowerCase()}@example.com`,
        ...(number === 0 && { birthday: "--09-23" }),
      })),
    ),
    ...all("shootType", [
      { name: "Newborn", builtIn: false, checklistIds: [idOf("checklistTemplate", 3)] },
    ]),
    ...all("package", PACKAGES),
    ...all("shoot", [...shoots, ...miniSlots]),
    ...all("person", [
      {
        clientId: idOf("client", 3),
        name: "Rui Duarte",
        role: "Partner",
        phone: "+1 202 555 0181",
      },
      { clientId: idOf("client", 3), name: "Alma", role: "Child", birthday: day(-1290) },
      { clientId: idOf("client", 3), name: "Theo", role: "Child", birthday: day(-7) },
      { shootId: idOf("shoot", 4), name: "Nora Quist", role: "Planner", phone: "+1 202 555 0184" },
      {
        shootId: idOf("shoot", 4),
        name: "Sam Adeyemi",
        role: "Best man",
        phone: "+1 202 555 0187",
      },
      {
        shootId: idOf("shoot", 4),
        name: "Vera Holm",
        role: "Second shooter",
        phone: "+1 202 555 0190",
      },
    ]),
    ...all("miniDay", [{ title: "Meadow minis", ...minis }]),
    ...all("enquiry", [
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
    ]),
    ...all("dayOff", [{ from: day(9), to: day(11), reason: "Editing" }]),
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
    ]),
    ...all("payment", payments),
    ...all("invoice", [
      {
        shootId: idOf("shoot", 12),
        number: "INV-0041",
        issuedOn: day(-41),
        createdAt: at(-41, "22:00"),
        seller: { name: "Linden Light", address: "8 Linden Row\nPortsmouth, NH 03801" },
        buyer: { name: "Northwind Studio", address: "Pier 4\nPortsmouth, NH 03801" },
        reference: "PO 7731",
        shootDate: day(-41),
        location: "Grand Hotel",
        lines: [{ sourceId: "price", title: "Corporate event", quantity: 1, amount: 1500 }],
        taxAmount: 0,
        total: 1500,
        prepaid: 400,
        parts: [
          { partId: "deposit", title: "Deposit", amount: 400, dueOn: day(-54) },
          { partId: "balance", title: "Balance", amount: 1100, dueOn: day(-41) },
        ],
        howToPay: "By bank transfer to account 0012 3456.",
        currency: "$",
        languageTag: "en-US",
        region: "US",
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
    ...all("checklistTemplate", [
      { title: "Portrait kit", items: itemsOf(PORTRAIT_KIT) },
      { title: "Wedding kit", items: itemsOf(WEDDING_KIT) },
      { title: "Wedding steps", items: itemsOf(WEDDING_STEPS) },
      { title: "Session steps", items: itemsOf(SESSION_STEPS) },
    ]),
    ...all("shootChecklist", [
      {
        shootId: idOf("shoot", 0),
        title: "Portrait kit",
        items: itemsOf(PORTRAIT_KIT).map((item) => ({ ...item, done: item.order === 0 })),
      },
      { shootId: idOf("shoot", 4), title: "Wedding kit", items: itemsOf(WEDDING_KIT) },
      { shootId: idOf("shoot", 4), title: "Run sheet", items: itemsOf(RUN_SHEET) },
      ...[4, 3, 9, shoots.length, shoots.length + 1].map(stepsFor),
    ]),
    ...all("note", [
      {
        title: "Family groups",
        body: "Grandparents first, since they leave early. The jetty is in shade after four.",
        shootId: idOf("shoot", 4),
      },
      {
        title: "Places to scout",
        body: "The glasshouse behind the library, and the old tram depot.",
      },
    ]),
    ...all("conflict", [
      {
        recordKind: "note",
        recordId: idOf("note", 1),
        values: { title: "Locations" },
        enteredAt: at(-3, "09:00"),
      },
    ]).map((lookedAt) => ({ ...lookedAt, deleted: true })),
    ...all("snooze", [{ shootId: idOf("shoot", 12), about: "balance", until: day(-1) }]),
    ...all("message", [
      {
        title: "Ask for a review",
        body: "Hi {name},\n\nIf you enjoyed your {shoot}, a short review would mean a lot.\n\nThank you!\n{studio name}",
      },
    ]),
    reworded,
    ...all(
      "sentMessage",
      [
        { message: BOOKED, shoot: 4, daysAway: -20 },
        { message: PAYMENT_DUE, shoot: 12, daysAway: -8 },
      ].map(({ message, shoot, daysAway }) => ({
        shootId: idOf("shoot", shoot),
        messageId: message.id,
        title: message.title,
        sentAt: at(daysAway, "12:15"),
        channel: "text" as const,
        confirmed: true,
      })),
    ),
    ...all("reminder", [
      { title: "Charge spare batteries", dueAt: at(0, "08:30"), done: false },
      {
        title: "Ask for the wedding timeline",
        dueAt: at(2, "10:00"),
        done: false,
        shootId: idOf("shoot", 4),
      },
      { title: "Renew gear insurance", dueAt: at(-5, "09:00"), done: true },
    ]),
  ];
}
