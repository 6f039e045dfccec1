import { DAWN_OF_TIME, type Message } from "../records";

function builtIn(id: string, title: string, ...paragraphs: string[]): Message {
  const body = `${["Hi {name},", ...paragraphs].join("\n\n")}\n{studio name}`;
  return { kind: "message", id, updatedAt: DAWN_OF_TIME, deleted: false, title, body };
}

// A detail that a shoot may lack has a sentence to itself, so that nothing else goes with it.

export const BOOKED = builtIn(
  "message-booked",
  "Booked",
  "Thank you for booking! Your {shoot} is on {date}.\nTime: {time}\nPlace: {place}\nPackage: {package}\nTotal: {total}",
  "The next payment is {what is due}, due {when due}.\nHow to pay: {how to pay}",
  "I'm looking forward to it!",
);

export const PAYMENT_DUE = builtIn(
  "message-payment-due",
  "Payment due",
  "A friendly reminder about {what is due}, due {when due}, for your {shoot} on {date}.\nHow to pay: {how to pay}",
  "If it's already on its way, thank you!",
);

export const SEE_YOU_SOON = builtIn(
  "message-see-you-soon",
  "See you soon",
  "Not long now! Your {shoot} is on {date}.\nTime: {time}\nPlace: {place}",
  "If anything has changed, or you have a question, just reply here.",
  "See you soon!",
);

export const MOVED = builtIn(
  "message-moved",
  "Moved",
  "Here are the new details for your {shoot}.\nDate: {date}\nTime: {time}\nPlace: {place}",
  "If that doesn't look right, please let me know.",
  "See you then!",
);

export const PICTURES_READY = builtIn(
  "message-pictures-ready",
  "Pictures ready",
  "The pictures from your {shoot} are ready! You can see them here: {gallery link}",
  "Thank you for having me. I hope you love them.",
);

export const CANCELLED = builtIn(
  "message-cancelled",
  "Cancelled",
  "This is to confirm that your booking for {date} is cancelled. If you'd like another date, just let me know.",
  "All the best",
);

export const POSTPONED = builtIn(
  "message-postponed",
  "Postponed",
  "This is to confirm that your {shoot} on {date} is postponed. Anything you have paid counts towards the new date.",
  "Just let me know when you have one in mind.",
  "All the best",
);

/** For a shoot that is not going ahead as it was booked. */
export const NOTICES = [CANCELLED, POSTPONED];

/** In the order in which they are listed. */
export const BUILT_IN_MESSAGES = [
  BOOKED,
  PAYMENT_DUE,
  SEE_YOU_SOON,
  MOVED,
  PICTURES_READY,
  ...NOTICES,
];
