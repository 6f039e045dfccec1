import type { Envelope, Stamp } from "../records";

export const BACKUP_FORMAT = 1;

export function writeBackup(records: Envelope[], exportedAt: Stamp): string {
  return JSON.stringify({ app: "shutterday", format: BACKUP_FORMAT, exportedAt, records });
}
