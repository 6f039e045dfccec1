import ICAL from "ical.js";

/** No rule is followed past this year. */
export const LAST_YEAR = 2100;

const LONGEST_INTERVAL = 366;
const MOST_VALUES = 31;
const TIME_PARTS = ["BYHOUR", "BYMINUTE", "BYSECOND"];

/**
 * For a rule that no day meets, such as 30 February, ical.js searches without end. So it gets only
 * the forms that calendars write, for which its search is known to stop.
 */
function isSafeToFollow({ freq, interval, parts }: ICAL.Recur): boolean {
  const usesOnly = (...names: string[]): boolean =>
    Object.entries(parts).every(([name, values = []]) =>
      TIME_PARTS.includes(name)
        ? values.length === 1
        : names.includes(name) && values.length <= MOST_VALUES,
    );
  const weekdays = parts.BYDAY?.join() ?? "";
  const hasPlainWeekdays = usesOnly("BYDAY") && !/\d/.test(weekdays);
  if (interval > LONGEST_INTERVAL) return false;
  if (freq === "DAILY") return usesOnly() || (hasPlainWeekdays && interval % 7 !== 0);
  if (freq === "WEEKLY") return hasPlainWeekdays;
  if (freq === "YEARLY") return usesOnly("BYMONTH", "BYMONTHDAY", "BYYEARDAY", "BYDAY", "BYSETPOS");
  const mayMissFifth = weekdays.includes("5") && interval % 12 === 0;
  return freq === "MONTHLY" && usesOnly("BYMONTHDAY", "BYDAY", "BYSETPOS") && !mayMissFifth;
}

/**
 * A rule's times, whatever its own end, which only the caller can place in a time zone. Undefined for
 * a rule that can't be followed.
 */
export function timesBy(
  rule: ICAL.Recur,
  start: ICAL.Time,
  { most, lastDay }: { most: number; lastDay: string },
): ICAL.Time[] | undefined {
  if (!isSafeToFollow(rule)) return undefined;
  const isAnniversary = rule.freq === "YEARLY" && Object.keys(rule.parts).length === 0;
  const months = isAnniversary ? [start.month] : rule.parts.BYMONTH;
  const until = ICAL.Time.fromDateTimeString(`${lastDay}T23:59:59`);
  const times: ICAL.Time[] = [];
  try {
    const iterator = Object.assign(rule.clone(), { until, count: null }).iterator(start);
    for (let time = iterator.next(); time && times.length < most; time = iterator.next()) {
      // A day that its month lacks, such as 29 February, would spill into the next.
      if (!months || months.includes(time.month)) times.push(time.clone());
    }
  } catch {
    return undefined;
  }
  return times;
}
