import type { Amount } from "../money";
import type { Birthday, Day } from "../time";
import type { BookedPackage } from "./billing";
import type { Envelope, Stamp, TwinMarks } from "./envelope";

export interface Client extends Envelope, TwinMarks {
  kind: "client";
  name: string;
  phone?: string;
  phoneNormalized?: string;
  email?: string;
  social?: string;
  address?: string;
  taxNumber?: string;
  birthday?: Birthday;
  /** What messages call them, where their name suggests something else. */
  greeting?: string;
  /** What an import knew it by, so that the same file adds nothing even after edits. */
  importKey?: string;
  /** The event's title that it was named by. While that is its name, a later file may know better. */
  assumedName?: string;
  /** Counts the imports that changed it. Its stamp tells their edits from the user's. */
  importEdits?: number;
  notes?: string;
  createdAt?: Stamp;
}

/** Someone beside the client. A client's, such as a child, is at each of their shoots. */
export interface Person extends Envelope {
  kind: "person";
  /** It has this or `shootId`. */
  clientId?: string;
  shootId?: string;
  name: string;
  role?: string;
  phone?: string;
  /** In the future for a baby who is expected. */
  birthday?: Birthday;
}

export const OUTCOMES = ["booked", "lost"] as const;
export type Outcome = (typeof OUTCOMES)[number];

/** Someone who has asked, and not booked. It counts in no total, and takes no time. */
export interface Enquiry extends Envelope {
  kind: "enquiry";
  clientId: string;
  followUpOn: Day;
  typeId?: string;
  date?: Day;
  package?: BookedPackage;
  price?: Amount;
  /** Where they heard of the photographer. */
  source?: string;
  notes?: string;
  /** Read it with `outcomeOf`. */
  outcome?: Outcome;
  /** The shoot that it became, or that was postponed. Read it with `shootOfEnquiry`. */
  shootId?: string;
  /** Set if it stands for a postponed shoot: the status which that had. */
  postponedAs?: "planned" | "confirmed";
  /** The mini-session day on whose waiting list it is. */
  miniDayId?: string;
  /** Until then, Today leaves out a slot that has opened for them. */
  offerPutOffUntil?: Day;
  /** The client's shoots on its day that are known to be other jobs. */
  otherShootIds?: string[];
  quotedOn?: Day;
  createdAt?: Stamp;
}

/** A text for clients. Its details, such as `{date}`, are filled in for each shoot. */
export interface Message extends Envelope {
  kind: "message";
  title: string;
  body: string;
}

export const CHANNELS = ["text", "email", "share", "copy"] as const;
export type Channel = (typeof CHANNELS)[number];

/** That a message left the app. Each time is a record, so that two devices both keep theirs. */
export interface SentMessage extends Envelope {
  kind: "sentMessage";
  shootId: string;
  messageId: string;
  /** The message's, at the time. */
  title: string;
  sentAt: Stamp;
  channel: Channel;
  /** Set if the system said that it was sent. Otherwise it was only handed to another app. */
  confirmed?: boolean;
  /** The start and the place that it told of, if it did. They show whether the shoot has moved since. */
  shootStart?: string;
  shootPlace?: string;
  /** The step that it ticked. */
  checklistId?: string;
  itemId?: string;
}
