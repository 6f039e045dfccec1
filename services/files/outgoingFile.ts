export const FILE_TYPES = {
  json: { mimeType: "application/json", UTI: "public.json" },
} as const;

export interface OutgoingFile {
  /** Without the ending. */
  name: string;
  type: keyof typeof FILE_TYPES;
  text: string;
}
