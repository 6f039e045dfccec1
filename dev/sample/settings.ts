import type { Coordinates, Envelope, Party, Settings, Tax } from "@/domain/records";
import { settingId } from "@/domain/settings";

import type { SampleKit } from "./kit";

export const STUDIO = {
  name: "Linden Light",
  address: "8 Linden Row\nPortsmouth",
  taxNumber: "12-3456789",
} satisfies Party;
export const TAX: Tax = { name: "Sales tax", rate: 10, added: false };
export const PAYING = { currency: "$", howToPay: "By bank transfer to account 0012 3456." };

export function sampleSettings({ updatedAt }: SampleKit, home: Coordinates): Envelope[] {
  const settings: Partial<Settings> = {
    studioName: STUDIO.name,
    studioAddress: STUDIO.address,
    taxNumber: STUDIO.taxNumber,
    tax: TAX,
    home,
    ...PAYING,
  };
  return Object.entries(settings).map(([name, value]) => ({
    kind: "settings",
    id: settingId(name),
    updatedAt,
    deleted: false,
    [name]: value,
  }));
}
