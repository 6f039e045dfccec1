import { fold } from "@/utils/text";

import { textRule } from "../inputRules";
import type { Coordinates } from "../records";
import { pairInLink } from "./mapLinks";
import { isKnownZone } from "./zones";

/** A map's Share can put the place's name before the link. */
const LINK = /\b(?:https?|geo):.*/i;
const LONGEST_LINK = 2000;

const NUMBER = String.raw`\d+(?:\.\d+)?`;
const ANGLE = String.raw`([-+]?${NUMBER})(?: ?[°º](?: ?(${NUMBER}) ?['′’](?: ?(${NUMBER}) ?(?:["″”]|''))?)?)?`;
const LETTERS_AFTER = new RegExp(`^${ANGLE} ?[NS]?[,; ]+${ANGLE} ?[EW]?$`, "i");
const LETTERS_BEFORE = new RegExp(`^[NS] ?${ANGLE}[,; ]+[EW] ?${ANGLE}$`, "i");
const ZONE_AFTER = /[,;]? ([a-z]+\/[\w/+-]+)$/i;

function angleOf(
  [degrees = "", minutes = "0", seconds = "0"]: (string | undefined)[],
  negative: boolean,
): number {
  if (Number(minutes) >= 60 || Number(seconds) >= 60) return NaN;
  const size = Math.abs(Number(degrees)) + Number(minutes) / 60 + Number(seconds) / 3600;
  return Number((negative || degrees.startsWith("-") ? -size : size).toFixed(6));
}

function pairIn(typed: string): number[] {
  const link = LINK.exec(typed)?.[0];
  if (link) return pairInLink(link) ?? [];
  // Where no point is used, a comma between digits is the decimal mark.
  const text = typed.includes(".") ? typed : typed.replace(/(\d),(\d)/g, "$1.$2");
  const match = LETTERS_AFTER.exec(text) ?? LETTERS_BEFORE.exec(text);
  return match
    ? [angleOf(match.slice(1, 4), /S/i.test(text)), angleOf(match.slice(4), /W/i.test(text))]
    : [];
}

function placeIn(typed: string): Coordinates | undefined {
  const [position = "", zone] = typed
    .slice(0, LONGEST_LINK)
    .replace(/[\s()]+/g, " ")
    .replace(/−/g, "-")
    .trim()
    .split(ZONE_AFTER);
  const [latitude = NaN, longitude = NaN] = pairIn(position);
  return Math.abs(latitude) <= 90 && Math.abs(longitude) <= 180
    ? { latitude, longitude, ...(zone && { zone }) }
    : undefined;
}

/** Reads decimal degrees, degrees and minutes, or a map link that holds them, and any zone after. */
export function readCoordinates(typed: string): Coordinates | undefined {
  const place = placeIn(typed);
  return place?.zone && !isKnownZone(place.zone) ? undefined : place;
}

/** `65.85, 24.15`. */
export function degreesInWords(place: Coordinates | undefined): string {
  return place
    ? [place.latitude, place.longitude].map((angle) => Number(angle.toFixed(6))).join(", ")
    : "";
}

/** All that `readCoordinates` reads: `65.85, 24.15 (Europe/Helsinki)`. */
export function coordinatesInWords(place: Coordinates | undefined): string {
  return degreesInWords(place) + (place?.zone ? ` (${place.zone})` : "");
}

/** To two decimals, about a kilometre: enough for the sun, but not to find a door. */
export function roughly({ latitude, longitude }: Coordinates): Coordinates {
  return { latitude: Number(latitude.toFixed(2)), longitude: Number(longitude.toFixed(2)) };
}

export const isRough = (place: Coordinates): boolean =>
  degreesInWords(place) === degreesInWords(roughly(place));

/** Coordinates as they were typed, and what the place was called then. */
export interface NamedPlace {
  location: string;
  coordinates: string;
}

const placeKey = (name: string): string => fold(name).replace(/[\s\p{P}]/gu, "");

/** Directions go by the coordinates, so they must not outlive the name that they were given for. */
export function coordinatesUnder(name: string, given: NamedPlace): string {
  return ["", placeKey(name)].includes(placeKey(given.location)) ? given.coordinates : "";
}

export const coordinatesRule = textRule((text) => {
  if (text === "" || readCoordinates(text)) return undefined;
  const zone = placeIn(text)?.zone;
  if (zone) return `This device knows no time zone called ${zone}. Correct it or take it out.`;
  return LINK.test(text)
    ? "This link holds no coordinates. In the map, drop a pin and copy its numbers."
    : "Enter a latitude (−90 to 90) and a longitude (−180 to 180), such as 59.33, 18.07.";
});
