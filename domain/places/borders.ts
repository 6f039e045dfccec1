import zoneAt from "@photostructure/tz-lookup";

import { groupBy } from "@/utils/collections";

import type { Coordinates } from "../records";
import type { Day } from "../time";
import { agreesWithDevice, isAtSea, isKnownZone, offsetAt } from "./zones";

// The map of zones is small and coarse, so it is also asked on rings around a place.
// Four in five of the towns that it gets wrong have their true zone within the close rings.
const CLOSE_RINGS_KM = [10, 25];
const ALL_RINGS_KM = [...CLOSE_RINGS_KM, 50, 75];
const BEARINGS = Array.from({ length: 12 }, (_, step) => (step * Math.PI) / 6);
const KM_IN_DEGREE = 111;

function zoneAway({ latitude, longitude }: Coordinates, km: number, bearing: number): string {
  const degrees = km / KM_IN_DEGREE;
  const north = latitude + degrees * Math.cos(bearing);
  const east = longitude + (degrees * Math.sin(bearing)) / Math.cos((latitude * Math.PI) / 180);
  return zoneAt(Math.max(-90, Math.min(90, north)), (((east % 360) + 540) % 360) - 180);
}

/** The nearest first. A boat off a coast keeps the time of the land. */
function landZonesAround(place: Coordinates, ringsKm: number[]): string[] {
  const around = ringsKm.flatMap((km) => BEARINGS.map((bearing) => zoneAway(place, km, bearing)));
  const zones = new Set([zoneAt(place.latitude, place.longitude), ...around]);
  return [...zones].filter((zone) => !isAtSea(zone));
}

/** Zones that agree in both winter and summer keep the same clock. */
const seasonsOf = (day: Day): number[] =>
  [0, 6].map((month) => Date.UTC(Number(day.slice(0, 4)), month, 15));

const deviceZoneAmong = (zones: string[], day: Day): string | undefined =>
  zones.find((zone) => seasonsOf(day).every((instant) => agreesWithDevice(zone, instant)));

/** The chosen zone, else the device's if it is close by, since most shoots are, else the map's. */
export function zoneOf(place: Coordinates, day: Day): string {
  if (place.zone) return place.zone;
  const close = landZonesAround(place, CLOSE_RINGS_KM);
  const own = close.length > 1 ? deviceZoneAmong(close, day) : undefined;
  return own ?? close[0] ?? zoneAt(place.latitude, place.longitude);
}

/** Whether the place's clocks could show another time than this zone's. */
export function isInDoubt(place: Coordinates, zone: string, instant: number): boolean {
  return landZonesAround(place, ALL_RINGS_KM).some(
    (other) => other !== zone && offsetAt(other, instant) !== offsetAt(zone, instant),
  );
}

/** A zone for each clock that the place could keep, `zoneOf` among them. None if there is no doubt. */
export function zoneChoices(place: Coordinates, day: Day): string[] {
  const current = zoneOf(place, day);
  const zones = [...landZonesAround(place, ALL_RINGS_KM), current].filter(isKnownZone);
  const clocks = groupBy(zones, (zone) =>
    seasonsOf(day)
      .map((instant) => offsetAt(zone, instant))
      .join(),
  );
  if (clocks.size < 2) return [];
  return [...clocks.values()].flatMap((same) =>
    same.includes(current) ? current : same.slice(0, 1),
  );
}

/** For the place where the device now is, its own clock settles any doubt. */
export function withDeviceZone({ latitude, longitude }: Coordinates, day: Day): Coordinates {
  const position = { latitude, longitude };
  return { ...position, zone: deviceZoneAmong(zoneChoices(position, day), day) };
}
