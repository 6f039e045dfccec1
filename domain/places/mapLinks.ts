const DECIMAL = String.raw`(-?\d+(?:\.\d+)?)`;
const PAIR = `${DECIMAL},[+ ]?${DECIMAL}`;

/** A pin comes before the centre of the view. */
const PLACES = [
  `!3d${DECIMAL}!4d${DECIMAL}`,
  `mlat=${DECIMAL}&mlon=${DECIMAL}`,
  `=${PAIR}`,
  `[@:/](?!0,0\\?)${PAIR}`,
  `#map=\\d+/${DECIMAL}/${DECIMAL}`,
].map((pattern) => new RegExp(pattern, "i"));

const STOPS_IN_QUERY = /[?&](?:daddr|destination|to|route|rtp|rtext)=([^&#]*)/i;
const START_IN_QUERY = /[?&](?:saddr|origin)=/i;
const STOPS_IN_PATH = /\/dir\/(.*?)(?:\/@|\/data=|\/?\?|\/?$)/i;
const STOP = new RegExp(`^(?:ll\\.|pos\\.|')?${DECIMAL}[,_][+ ]?${DECIMAL}(?:$|['_ ])`, "i");
/** Google lists these after the path, longitude first, for the stops that go by a name. */
const NAMED_STOPS = new RegExp(`!2m2!1d${DECIMAL}!2d${DECIMAL}`, "g");

const numbersIn = (text: string, pattern: RegExp): number[] | undefined =>
  pattern.exec(text)?.slice(1).map(Number);

function endOfPath(link: string, stops: string[]): number[] | undefined {
  const last = stops.slice(1).at(-1) ?? "";
  if (!last || STOP.test(last)) return numbersIn(last, STOP);
  const named = stops.filter((stop) => stop && !STOP.test(stop));
  const located = [...link.matchAll(NAMED_STOPS)];
  return located.length < named.length ? undefined : located.at(-1)?.slice(1).map(Number).reverse();
}

/** The latitude and longitude that a link leads to. Of a route, only the destination will do. */
export function pairInLink(encoded: string): number[] | undefined {
  const link = encoded.replace(/%(?:2[07C]|3[AB]|7E)/gi, decodeURIComponent);
  const query = STOPS_IN_QUERY.exec(link)?.[1];
  if (query !== undefined) return numbersIn(query.split(/[;~]|[+ ]to:/).at(-1) ?? "", STOP);
  const path = STOPS_IN_PATH.exec(link)?.[1];
  if (path !== undefined) return endOfPath(link, path.split("/"));
  if (START_IN_QUERY.test(link)) return undefined;
  return PLACES.map((pattern) => numbersIn(link, pattern)).find(Boolean);
}
