import zoneAt from "@photostructure/tz-lookup";

import { isAtSea, offsetAt } from "@/domain/places/zones";
import type { Coordinates } from "@/domain/records";
import { groupBy } from "@/utils/collections";

const GARDENS: Record<string, Coordinates> = {
  "America/Chicago": { latitude: 41.921, longitude: -87.634 },
  "America/Los_Angeles": { latitude: 34.127, longitude: -118.114 },
  "America/New_York": { latitude: 40.794, longitude: -73.952 },
  "Australia/Sydney": { latitude: -33.864, longitude: 151.217 },
  "Europe/London": { latitude: 51.479, longitude: -0.295 },
  "Europe/Stockholm": { latitude: 59.327, longitude: 18.114 },
};

/** A point every two degrees, where the sun rises and sets all year. */
function pointsByZone(): Map<string, Coordinates[]> {
  const points: Coordinates[] = [];
  for (let latitude = -54; latitude <= 64; latitude += 2)
    for (let longitude = -180; longitude < 180; longitude += 2)
      points.push({ latitude, longitude });
  return groupBy(points, ({ latitude, longitude }) => zoneAt(latitude, longitude));
}

/** Somewhere that keeps this zone's clock, and whose sun fits it. */
export function placeIn(zone: string, instant: number): Coordinates {
  const garden = GARDENS[zone];
  if (garden) return garden;
  const map = pointsByZone();
  const keepsSameTime = (other: string): boolean =>
    !isAtSea(other) && offsetAt(other, instant) === offsetAt(zone, instant);
  const points =
    map.get(zone) ?? [...map].flatMap(([other, found]) => (keepsSameTime(other) ? found : []));
  const underNoonSun = {
    latitude: 0,
    longitude: ((offsetAt(zone, instant) / 4 + 180) % 360) - 180,
  };
  return { ...(points[Math.floor(points.length / 2)] ?? underNoonSun), zone };
}
