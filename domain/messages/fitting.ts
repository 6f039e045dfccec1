import { standingOf } from "../payments/due";
import type { Message, Shoot } from "../records";
import { isPast } from "../shoots/running";
import { startKey } from "../shoots/shootList";
import { isActive, isStillToDo } from "../shoots/status";
import type { Studio } from "../studio";
import { type Day, daysAfter, madeOn, type Now } from "../time";
import { BOOKED, MOVED, PAYMENT_DUE, PICTURES_READY, SEE_YOU_SOON } from "./builtInMessages";
import { noticeFor } from "./messageList";
import { sentMessagesOf, sentOn, timesSent } from "./sentMessages";

const DAYS_THAT_ARE_SOON = 7;

/** The start that the client last heard of. */
const startTold = (studio: Studio, shoot: Shoot): string | undefined =>
  sentMessagesOf(studio, shoot.id)[0]?.shootStart;

const isBookedOn = (shoot: Shoot, day: Day): boolean =>
  shoot.confirmedOn === day || (madeOn(shoot) === day && !shoot.importKey);

const hasGone = (studio: Studio, shoot: Shoot, { id }: Message): boolean =>
  timesSent(studio, shoot.id, id).length > 0;

/** The id of the message that the sheet opens on. */
export function fittingMessageId(studio: Studio, shoot: Shoot, now: Now): string {
  if (!isActive(shoot)) return noticeFor(studio, shoot).id;
  const { dueByNow, next } = standingOf(studio, shoot, now);
  if (!isStillToDo(shoot) || isPast(shoot, now)) {
    const isNews = shoot.deliveredOn === now.today && !hasGone(studio, shoot, PICTURES_READY);
    return dueByNow > 0 && !isNews ? PAYMENT_DUE.id : PICTURES_READY.id;
  }
  if ((startTold(studio, shoot) ?? startKey(shoot)) !== startKey(shoot)) return MOVED.id;
  const isConfirmedToThem = hasGone(studio, shoot, BOOKED);
  if (!isConfirmedToThem && isBookedOn(shoot, now.today)) return BOOKED.id;
  if (dueByNow > 0 && shoot.date > now.today) return PAYMENT_DUE.id;
  if (shoot.date <= daysAfter(now.today, DAYS_THAT_ARE_SOON)) return SEE_YOU_SOON.id;
  return isConfirmedToThem && next ? PAYMENT_DUE.id : BOOKED.id;
}

/** For a shoot that was booked or delivered today, or has moved since `before`, until it has gone. */
export function offeredMessageId(
  studio: Studio,
  shoot: Shoot,
  before: Shoot | undefined,
  today: Day,
): string | undefined {
  const unlessGone = (message: Message): string | undefined =>
    hasGone(studio, shoot, message) ? undefined : message.id;
  if (shoot.status === "completed" && shoot.deliveredOn === today)
    return unlessGone(PICTURES_READY);
  if (!isStillToDo(shoot) || shoot.date < today) return undefined;
  const [start, told] = [startKey(shoot), startTold(studio, shoot)];
  const booked = isBookedOn(shoot, today) ? unlessGone(BOOKED) : undefined;
  const hasMoved = before && startKey(before) !== start && told !== start;
  return booked ?? (hasMoved ? MOVED.id : undefined);
}

/** Where a round of messages begins, so that one which was broken off today goes on. */
export function firstNotWrittenTo(studio: Studio, shoots: Shoot[], today: Day): number {
  const position = shoots.findIndex(
    ({ id }) => !sentMessagesOf(studio, id).some((sent) => sentOn(sent) === today),
  );
  return Math.max(position, 0);
}
