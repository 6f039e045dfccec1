import { sortedBy } from "@/utils/collections";

import { checklistsOf } from "../checklists/attachments";
import { changeItem } from "../checklists/itemEdits";
import { liveItems } from "../checklists/items";
import type { Surroundings } from "../describe";
import { create, type Edit, remove, update } from "../edits";
import { pointingBy } from "../kinds/pointers";
import type {
  Channel,
  ChecklistItem,
  Message,
  SentMessage,
  Shoot,
  ShootChecklist,
} from "../records";
import { startKey } from "../shoots/shootList";
import type { Studio } from "../studio";
import { type Day, dayAt, daysAfter } from "../time";
import { PAYMENT_DUE } from "./builtInMessages";
import { isThisYear } from "./details";

/** How a message left the app, and whether it is known to have been sent. */
export type Sending = Pick<SentMessage, "channel" | "confirmed">;

const forShoot = pointingBy("sentMessage", "shootId");

/** Latest first. */
export const sentMessagesOf = (studio: Studio, shootId: string): SentMessage[] =>
  sortedBy(forShoot(studio, shootId), ({ sentAt, id }) => sentAt + id).reverse();

export const sentOn = ({ sentAt }: SentMessage): Day => dayAt(new Date(sentAt));

/** Each time that one message went for a shoot, latest first. */
export const timesSent = (studio: Studio, shootId: string, messageId: string): SentMessage[] =>
  sentMessagesOf(studio, shootId).filter((sent) => sent.messageId === messageId);

/** The earliest open one. A text and then an e-mail on one day don't also tick next month's. */
function stepToTick(
  studio: Studio,
  shoot: Shoot,
  messageId: string,
  today: Day,
): { list: ShootChecklist; item: ChecklistItem } | undefined {
  const open = checklistsOf(studio, shoot.id).flatMap((list) =>
    liveItems(list)
      .filter((item) => item.messageId === messageId && !item.done)
      .map((item) => ({ list, item, day: daysAfter(shoot.date, item.dueDays ?? 0) })),
  );
  const isRepeat = timesSent(studio, shoot.id, messageId).some(
    (sent) => sent.itemId && sentOn(sent) === today,
  );
  return sortedBy(open, ({ day }) => day).find(({ day }) => !isRepeat || day <= today);
}

export function recordSending(id: string, shoot: Shoot, message: Message, sending: Sending): Edit {
  return (studio, context) => {
    const step = stepToTick(studio, shoot, message.id, context.today);
    return [
      create("sentMessage", id, {
        ...sending,
        shootId: shoot.id,
        messageId: message.id,
        title: message.title,
        sentAt: context.now,
        shootStart: startKey(shoot),
        checklistId: step?.list.id,
        itemId: step?.item.id,
      }),
      ...(step ? changeItem(step.list, step.item.id, { done: true })(studio, context) : []),
    ];
  };
}

/** Opens its step again, unless the message also went at another try or from another device. */
export function takeBack(sentId: string): Edit {
  return (studio, context) => {
    const sent = studio.sentMessage.get(sentId);
    if (!sent) return [];
    const { checklistId, itemId } = sent;
    const list = studio.shootChecklist.get(checklistId);
    if (!list || !itemId) return [remove(sent)];
    const otherTry = timesSent(studio, sent.shootId, sent.messageId).find(
      (other) =>
        other !== sent && (other.itemId ? other.itemId === itemId : other.sentAt >= sent.sentAt),
    );
    return otherTry
      ? [remove(sent), update(otherTry, { checklistId, itemId })]
      : [remove(sent), ...changeItem(list, itemId, { done: false })(studio, context)];
  };
}

const HANDED_OVER: Record<Channel, string> = {
  text: "Opened as a text",
  email: "Opened as an e-mail",
  share: "Handed to another app",
  copy: "Copied",
};

export function sendingInWords({ channel, confirmed }: Sending): string {
  if (!confirmed) return HANDED_OVER[channel];
  return channel === "email" ? "Sent as an e-mail" : "Sent as a text";
}

/** `Last: Booked, 8 January`. */
export function lastSentInWords(
  shoot: Shoot,
  { studio, formats, today }: Surroundings,
): string | undefined {
  const [last] = sentMessagesOf(studio, shoot.id);
  if (!last) return undefined;
  const format = isThisYear(sentOn(last), today) ? formats.dayAndMonth : formats.dayWithYear;
  return `Last: ${last.title}, ${format(sentOn(last))}`;
}

/** `Reminded 8 Jan`. */
export function remindedInWords(
  shoot: Shoot,
  { studio, formats, today }: Surroundings,
): string | undefined {
  const [day] = timesSent(studio, shoot.id, PAYMENT_DUE.id).map(sentOn);
  if (!day) return undefined;
  return `Reminded ${isThisYear(day, today) ? formats.shortDayAndMonth(day) : formats.shortDay(day)}`;
}
