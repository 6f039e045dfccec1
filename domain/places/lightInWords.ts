import { dotted, excerpt } from "@/utils/text";

import type { Formats } from "../formats";
import { clockAtMinute, MINUTES_IN_DAY } from "../time";
import { goldenHoursOf, type Light, type Place, type Stretch } from "./light";
import { zoneInWords } from "./zones";

const LONGEST_LABEL = 40;

function timeInWords(minute: number, formats: Formats): string {
  const time = formats.time(clockAtMinute(minute));
  if (minute < 0) return `${time} the night before`;
  return minute < MINUTES_IN_DAY ? time : `${time} next day`;
}

function stretchInWords({ from, to }: Partial<Stretch>, formats: Formats): string {
  const [start, end] = [from, to].map(
    (minute) => minute !== undefined && timeInWords(minute, formats),
  );
  if (from === undefined) return `until ${end}`;
  if (to === undefined) return `from ${start}`;
  return from < 0 ? `from ${start} until ${end}` : `${start}–${end}`;
}

export function sunInWords({ sunUp }: Light, formats: Formats): string {
  if (!sunUp) return "Polar night: the sun does not rise";
  const { from, to } = sunUp;
  if (from === undefined && to === undefined) return "Midnight sun: the sun does not set";
  return dotted(
    from === undefined ? "Midnight sun ends" : `Sunrise ${timeInWords(from, formats)}`,
    to === undefined ? "Midnight sun begins" : `Sunset ${timeInWords(to, formats)}`,
  );
}

export function sunInBrief({ sunUp }: Light, formats: Formats): string {
  if (!sunUp) return "Polar night";
  if (sunUp.from === undefined && sunUp.to === undefined) return "Midnight sun";
  const risesAndSets = sunUp.from !== undefined && sunUp.to !== undefined;
  return `${risesAndSets ? "Daylight" : "Midnight sun"} ${stretchInWords(sunUp, formats)}`;
}

export function sunsetInWords(light: Light, formats: Formats): string {
  const sunset = light.sunUp?.to;
  return sunset === undefined
    ? sunInBrief(light, formats)
    : `Sunset ${timeInWords(sunset, formats)}`;
}

export function goldenHourInWords(light: Light, formats: Formats): string {
  if (!light.sunUp) return "";
  if (!light.sunHigh) return "Golden light while the sun is up";
  const hours = goldenHoursOf(light);
  if (hours.length === 0) return "No golden hour: the sun stays high";
  return `Golden hour ${hours.map((hour) => stretchInWords(hour, formats)).join(", ")}`;
}

/** The golden hour that is on or comes next, at a minute of the place's clock. */
export function lightAheadInWords(light: Light, minute: number, formats: Formats): string {
  if (light.sunUp && !light.sunHigh) return goldenHourInWords(light, formats);
  const ahead = goldenHoursOf(light).find(({ to = Infinity }) => to > minute);
  return ahead ? `Golden hour ${stretchInWords(ahead, formats)}` : sunInBrief(light, formats);
}

export function placeInWords({ label }: Place, { zoneToName }: Light): string {
  return `At ${excerpt(label, LONGEST_LABEL)}${zoneToName ? `, in ${zoneInWords(zoneToName)}` : ""}`;
}
