import { sameJson } from "@/utils/json";
import { fold } from "@/utils/text";

import { standingOf } from "../payments/due";
import type { Message, Shoot } from "../records";
import { isPast } from "../shoots/running";
import { startKey } from "../shoots/shootList";
import { isActive, isStillToDo } from "../shoots/status";
import { stepsOfShoot } from "../steps/steps";
import type { Studio } from "../studio";
import { type Day, daysAfter, madeOn, type Now } from "../time";
import { BOOKED, MOVED, PAYMENT_DUE, PICTURES_READY, SEE_YOU_SOON } from "./builtInMessages";
import { messagesFor, noticeFor } from "./messageList";
import { sentMessagesOf, sentOn, timesSent } from "./sentMessages";

const DAYS_THAT_ARE_SOON = 7;

/** Against what a message last told the client, or else against the shoot as it was `before`. */
function hasMoved(studio: Studio, shoot: Shoot, before = shoot): boolean {
  const sent = sentMessagesOf(studio, shoot.id);
  const start = sent.find(({ shootStart }) => shootStart)?.shootStart ?? startKey(before);
  const place = sent.find(({ shootPlace }) => shootPlace)?.shootPlace ?? before.location ?? "";
  return start !== startKey(shoot) || fold(place) !== fold(shoot.location || place);
}

const isBookedOn = (shoot: Shoot, day: Day): boolean =>
  shoot.confirmedOn === day || (madeOn(shoot) === day && !shoot.importKey);

const hasGone = (studio: Studio, shoot: Shoot, { id }: Message): boolean =>
  timesSent(studio, shoot.id, id).length > 0;

/** The id of the message that the sheet opens on. */
export function fittingMessageId(studio: Studio, shoot: Shoot, now: Now): string {
  if (!isActive(shoot)) return noticeFor(studio, shoot).id;
  const { dueByNow, next } = standingOf(studio, shoot, now);
  const ofDueStep = stepsOfShoot(studio, shoot, now)
    .filter(({ dueOn, item }) => dueOn <= now.today && studio.message.get(item.messageId))
    .at(-1)?.item.messageId;
  if (!isStillToDo(shoot) || isPast(shoot, now)) {
    if (shoot.deliveredOn === now.today && !hasGone(studio, shoot, PICTURES_READY))
      return PICTURES_READY.id;
    return ofDueStep ?? (dueByNow > 0 ? PAYMENT_DUE.id : PICTURES_READY.id);
  }
  if (hasMoved(studio, shoot)) return MOVED.id;
  const isConfirmedToThem = hasGone(studio, shoot, BOOKED);
  if (!isConfirmedToThem && isBookedOn(shoot, now.today)) return BOOKED.id;
  if (ofDueStep) return ofDueStep;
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
  const booked = isBookedOn(shoot, today) ? unlessGone(BOOKED) : undefined;
  const isNews = !sameJson(before, shoot) && hasMoved(studio, shoot, before);
  return booked ?? (isNews ? MOVED.id : undefined);
}

/** Whether a round of messages stops at this shoot. Asking for money passes over those who have paid. */
export function isInRound(studio: Studio, { id }: Shoot, messageId: string | undefined): boolean {
  const [shoot, message] = [studio.shoot.get(id), studio.message.get(messageId)];
  return shoot !== undefined && (!message || messagesFor(studio, shoot).includes(message));
}

/** Where a round of messages begins, so that one which was broken off today goes on. */
export function firstNotWrittenTo(studio: Studio, shoots: Shoot[], today: Day): number {
  const position = shoots.findIndex(
    ({ id }) => !sentMessagesOf(studio, id).some((sent) => sentOn(sent) === today),
  );
  return Math.max(position, 0);
}
