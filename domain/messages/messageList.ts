import { ordering } from "@/utils/indexes";
import { sortKey } from "@/utils/text";

import type { Message } from "../records";
import type { Studio } from "../studio";
import { BUILT_IN_MESSAGES, CANCELLED } from "./builtInMessages";

const inOrder = ordering<Message>(({ id, title }) => {
  const place = BUILT_IN_MESSAGES.findIndex((message) => message.id === id);
  return place >= 0 ? `0${place}` : `1${sortKey(title)}`;
});

/** Those for a shoot that is going ahead: the built-in five, then the user's own by title. */
export const listMessages = (studio: Studio): Message[] =>
  inOrder(studio.message).filter(({ id }) => id !== CANCELLED.id);
