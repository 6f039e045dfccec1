import type { Client, Envelope, Party } from "@/domain/records";

import { idOf, type SampleKit } from "./kit";

export const NORTHWIND: Party = {
  name: "Northwind Studio",
  address: "Pier 4\nPortsmouth",
  taxNumber: "98-7654321",
};

// Everyone here is made up.
const CLIENTS = [
  "Mara Lind",
  NORTHWIND.name,
  "Zoë Hart",
  "Ines Duarte",
  "Amara and Tom Okafor",
  "Émile Roy",
  "Priya Nair",
  "Eva Berg",
  "Mateo Silva",
  "Harbour Dance School",
  "Lena Voss",
  "Jonas Weber",
  "Hana Sato",
  "Olive Marsh",
  "Ben Carter",
];

const DETAILS: Record<number, Partial<Client>> = {
  0: { birthday: "--09-23", social: "@maralind" },
  1: NORTHWIND,
  9: { greeting: "Carmen", notes: "Carmen runs the school. Park behind the hall." },
};

export function sampleClients({ all, day }: SampleKit): Envelope[] {
  return [
    ...all(
      "client",
      CLIENTS.map((name, number) => ({
        name,
        phone: `+1 202 555 01${10 + ((number * 7) % 90)}`,
        email: `${name.split(" ").at(-1)?.toLowerCase()}@example.com`,
        ...DETAILS[number],
      })),
    ),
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
  ];
}
