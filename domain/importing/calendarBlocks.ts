import ICAL from "ical.js";

// Lenient parsing takes a bare date where a date and time is due, as many calendars write it.
ICAL.design.strict = false;

const HOLDS_TIMES = /^(?:dtstart|dtend|duration|exdate|rdate|(?:x-)?rrule|recurrence-id)[;:]/i;

/** The parser knows rules in capitals only, and would take a time with a small `z` for a local one. */
function withCapitalValue(line: string): string {
  const start = line.lastIndexOf(":");
  return HOLDS_TIMES.test(line) ? line.slice(0, start) + line.slice(start).toUpperCase() : line;
}

export function parseBlock(block: string): ICAL.Component {
  const lines = block.replace(/\n[ \t]/g, "").split("\n");
  // A space that an editor left after a date or a rule would be taken as part of it.
  const tidied = lines.map((line) => withCapitalValue(line.trimEnd()));
  return new ICAL.Component(ICAL.parse(tidied.join("\n")));
}

export const textIn = (component: ICAL.Component, name: string): string =>
  String(component.getFirstPropertyValue(name) ?? "").trim();

/** Its rules stay text until `rulesIn` reads them, so that a damaged one doesn't cost the event. */
export const parseEvent = (block: string): ICAL.Component =>
  parseBlock(block.replace(/^RRULE\b/gim, "X-RRULE"));

/** Undefined for each that is damaged. */
export function rulesIn(event: ICAL.Component): (ICAL.Recur | undefined)[] {
  const texts = event.getAllProperties("x-rrule").map((rule) => String(rule.getFirstValue()));
  return texts.filter(Boolean).map((text) => {
    try {
      return ICAL.Recur.fromString(text);
    } catch {
      return undefined;
    }
  });
}
