import { inBatches } from "@/utils/collections";

const PORTION = { count: Infinity, size: 500_000 };

export const FILE_TYPES = {
  json: { mimeType: "application/json", UTI: "public.json" },
  csv: { mimeType: "text/csv", UTI: "public.comma-separated-values-text" },
  ics: { mimeType: "text/calendar", UTI: "com.apple.ical.ics" },
} as const;

export interface OutgoingFile {
  /** Without the ending. */
  name: string;
  type: keyof typeof FILE_TYPES;
  /** A very long text comes in pieces, since encoding it in one go would freeze the screen. */
  text: string | string[];
}

export type Saving = "cancelled" | "downloaded" | "saved" | "savedTooLargeToRead";

/** The pieces, in groups that are each quick to join and encode. */
export const portionsOf = (text: OutgoingFile["text"]): string[][] =>
  inBatches([text].flat(), PORTION, ({ length }) => length);
