import type { ItemContent } from "@/domain/checklists/items";
import { PICTURES_READY, SEE_YOU_SOON } from "@/domain/messages/builtInMessages";
import type { ChecklistItem, Content, Envelope, Shoot, ShootChecklist } from "@/domain/records";
import { daysAfter } from "@/domain/time";

import { idOf, type SampleKit } from "./kit";
import { WEDDING } from "./priceList";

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

export function sampleChecklists({ all, day }: SampleKit, shoots: Content<Shoot>[]): Envelope[] {
  /** Ticked up to the day before yesterday. */
  function stepsFor(number: number): Content<ShootChecklist> {
    const shoot = shoots[number];
    if (!shoot) throw new Error(`The sample has no shoot ${number}.`);
    const { date, typeId } = shoot;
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

  return [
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
      ...[4, 3, 9, 16, 17].map(stepsFor),
    ]),
  ];
}
