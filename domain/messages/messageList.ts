import { ordering } from "@/utils/indexes";
import { excerpt, sortKey } from "@/utils/text";

import { isPostponed } from "../enquiries/postponed";
import { balanceOf } from "../payments/balance";
import type { Message, Shoot } from "../records";
import { isActive } from "../shoots/status";
import type { Studio } from "../studio";
import { BUILT_IN_MESSAGES, CANCELLED, NOTICES, PAYMENT_DUE, POSTPONED } from "./builtInMessages";
import { type Details, fillIn } from "./placeholders";

const inOrder = ordering<Message>(({ id, title }) => {
  const place = BUILT_IN_MESSAGES.findIndex((message) => message.id === id);
  return place >= 0 ? `0${place}` : `1${sortKey(title)}`;
});

/** Those for a shoot that is going ahead: the built-in five, then the user's own by title. */
export const listMessages = (studio: Studio): Message[] =>
  inOrder(studio.message).filter(({ id }) => NOTICES.every((notice) => notice.id !== id));

/** As it came with the app. Undefined for one of the user's own. */
export const originalOf = ({ id }: Message): Message | undefined =>
  BUILT_IN_MESSAGES.find((message) => message.id === id);

export const noticeFor = (studio: Studio, shoot: Shoot): Message =>
  isPostponed(studio, shoot) ? POSTPONED : CANCELLED;

/** Without those that would have nothing to say to this client. */
export function messagesFor(studio: Studio, shoot: Shoot): Message[] {
  const owes = balanceOf(studio, shoot).remaining > 0;
  if (isActive(shoot))
    return listMessages(studio).filter(({ id }) => owes || id !== PAYMENT_DUE.id);
  return inOrder(studio.message).filter(
    (message) => message.id === noticeFor(studio, shoot).id || !originalOf(message),
  );
}

/** How it begins, after the greeting that they all share. */
export const gistOf = ({ body }: Message, details: Details): string =>
  excerpt(fillIn(body, details).replace(/^.{0,40},\n/, ""), 60).replace(/\W* \S*…$/, "…");
