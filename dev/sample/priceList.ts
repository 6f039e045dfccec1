import type { BookedPackage, Envelope } from "@/domain/records";

import { idOf, type SampleKit } from "./kit";

export const [PORTRAIT, WEDDING, CORPORATE, NEWBORN] = [
  "type-portrait",
  "type-wedding",
  "type-corporate-event",
  idOf("shootType", 0),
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

export function packageAt(typeId: string, price: number): BookedPackage | undefined {
  const listed = PACKAGES.find((each) => each.typeId === typeId && each.price === price);
  return listed && { name: listed.name, includes: listed.includes };
}

export function samplePriceList({ all }: SampleKit): Envelope[] {
  return [
    ...all("shootType", [
      { name: "Newborn", builtIn: false, checklistIds: [idOf("checklistTemplate", 3)] },
    ]),
    ...all("package", PACKAGES),
  ];
}
