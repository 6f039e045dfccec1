import { sortedBy } from "@/utils/collections";

import { checklistsOf } from "../checklists/attachments";
import { changeItem } from "../checklists/itemEdits";
import { liveItems } from "../checklists/items";
import type { Surroundings } from "../describe";
import { create, type Edit, remove, update } from "../edits";
import { pointingBy } from "../kinds/pointers";
import { balanceOf } from "../payments/balance";
import { standingOf } from "../payments/due";
import type {
  Channel,
  ChecklistItem,
  Message,
  SentMessage,
  Shoot,
  ShootChecklist,
} from "../records";
import { startKey } from "../shoots/shootList";
import { stepsOfShoot } from "../steps/steps";
import type { Studio } from "../studio";
import { type Day, dayAt, type Now, nowAt } from "../time";
import { MOVED, PAYMENT_DUE } from "./builtInMessages";
import { isThisYear } from "./details";
import { type Detail, usesDetail } from "./placeholders";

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

/** Whether sending it now also does for a step whose day is still to come. */
function countsAhead(studio: Studio, shoot: Shoot, messageId: string, now: Now): boolean {
  // A text and then an e-mail on one day don't also tick next month's.
  const isRepeat = timesSent(studio, shoot.id, messageId).some(
    (sent) => sent.itemId && sentOn(sent) === now.today,
  );
  if (isRepeat || messageId !== PAYMENT_DUE.id) return !isRepeat;
  // Nor does asking for the deposit tick the step that asks for the balance.
  const { dueByNow, dueNext } = standingOf(studio, shoot, now);
  return (dueByNow || dueNext) >= balanceOf(studio, shoot).remaining;
}

/** The step from which the message was opened, or else the earliest that carries it. */
function stepToTick(
  studio: Studio,
  shoot: Shoot,
  messageId: string,
  itemIds: string[],
  now: Now,
): { list: ShootChecklist; item: ChecklistItem } | undefined {
  const carriesIt = (item: ChecklistItem): boolean => item.messageId === messageId && !item.done;
  for (const list of checklistsOf(studio, shoot.id)) {
    const item = liveItems(list).find((each) => carriesIt(each) && itemIds.includes(each.id));
    if (item) return { list, item };
  }
  const first = stepsOfShoot(studio, shoot, now).find(({ item }) => carriesIt(item));
  const isAhead = first && first.dueOn > now.today;
  return isAhead && !countsAhead(studio, shoot, messageId, now) ? undefined : first;
}

export function recordSending(
  id: string,
  shoot: Shoot,
  message: Message,
  sending: Sending,
  itemIds: string[] = [],
): Edit {
  const tells = (detail: Detail): boolean =>
    message.id === MOVED.id || usesDetail(message.body, detail);
  return (studio, context) => {
    const step = stepToTick(studio, shoot, message.id, itemIds, nowAt(new Date(context.now)));
    return [
      create("sentMessage", id, {
        ...sending,
        shootId: shoot.id,
        messageId: message.id,
        title: message.title,
        sentAt: context.now,
        shootStart: tells("time") ? startKey(shoot) : undefined,
        shootPlace: tells("place") ? shoot.location : undefined,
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
