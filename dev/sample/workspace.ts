import type { Envelope, Note } from "@/domain/records";

import { idOf, type SampleKit } from "./kit";

/** The photographer's own notes, reminders and time. */
export function sampleWorkspace({ all, day, at, updatedAt }: SampleKit): Envelope[] {
  const deletedNote: Note = {
    kind: "note",
    id: "sample-deleted-note",
    updatedAt,
    deleted: true,
    title: "Backdrop ideas",
    body: "Linen, slate and moss.",
  };
  return [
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
    deletedNote,
    ...all("conflict", [
      {
        recordKind: "note",
        recordId: idOf("note", 1),
        values: { title: "Locations" },
        enteredAt: at(-3, "09:00"),
      },
    ]).map((lookedAt) => ({ ...lookedAt, deleted: true })),
    ...all("snooze", [{ shootId: idOf("shoot", 12), about: "balance", until: day(-1) }]),
    ...all("dayOff", [
      { from: day(9), to: day(11), reason: "Editing" },
      { from: day(2), to: day(2), hours: { start: "14:00", end: "15:30" }, reason: "Dentist" },
    ]),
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
