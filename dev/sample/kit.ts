import { clockIn } from "@/domain/places/clocks";
import type { Content, Envelope, Kind, RecordOf, Stamp } from "@/domain/records";
import { type ClockTime, type Day, daysAfter, minuteOfDay } from "@/domain/time";

/** Records are numbered in the order of their list, so new ones go at its end. */
export const idOf = (kind: Kind, number: number): string => `sample-${kind}-${number}`;

/** Makes records around a day, on a zone's clock. */
export interface SampleKit {
  day(daysAway: number): Day;
  at(daysAway: number, time: ClockTime): Stamp;
  updatedAt: Stamp;
  all<K extends Kind>(kind: K, contents: Content<RecordOf<K>>[]): Envelope[];
}

export function kitAround(today: Day, zone: string): SampleKit {
  const day: SampleKit["day"] = (daysAway) => daysAfter(today, daysAway);
  const at: SampleKit["at"] = (daysAway, time) =>
    new Date(clockIn(zone, day(daysAway)).instantOf(minuteOfDay(time))).toISOString();
  const updatedAt = at(-2, "12:00");
  const all: SampleKit["all"] = (kind, contents) =>
    contents.map((content, number) => ({
      kind,
      id: idOf(kind, number),
      updatedAt,
      deleted: false,
      ...content,
    }));
  return { day, at, updatedAt, all };
}
