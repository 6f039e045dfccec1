/** What the system says of a text that it was handed. Mostly it can't tell whether that went. */
export type Outcome = "sent" | "cancelled" | "unknown" | "copied";
