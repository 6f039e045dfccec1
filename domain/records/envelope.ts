/** An instant as `toISOString` writes it, so that stamps compare as text. */
export type Stamp = string;

export const DAWN_OF_TIME: Stamp = "1970-01-01T00:00:00.000Z";

/** When an edit was made, in milliseconds, and on which device. The device is "" where unknown. */
export type EditStamp = [time: number, device: string];

/** Which edit gave each field its value. A record has none until it is first edited. */
export interface FieldStamps {
  /** The `updatedAt` that these are true for. An app that knows nothing of them outdates them. */
  at: number;
  /** The time of every field that is not listed. */
  rest: number;
  fields: Record<string, EditStamp>;
  /** The last edit of each device that no field shows any more. */
  seen?: EditStamp[];
}

/** What merging goes by, in a record or a checklist's item. */
export interface Version {
  updatedAt: Stamp;
  deleted: boolean;
  stamps?: FieldStamps;
}

/** What every record has, whatever its kind. Fields that this version does not know ride along. */
export interface Envelope extends Version {
  kind: string;
  id: string;
  /** Set while it is deleted because its making was undone. */
  undone?: boolean;
}

/** For what two devices can each have imported from the same file. */
export interface TwinMarks {
  /** The other copy, while the user has yet to say whether the two are one. */
  twinOf?: string;
  /** Set once the user has said that it is no copy. */
  keptApart?: boolean;
  /** Set while it is deleted because it was merged into this record. */
  mergedInto?: string;
}
