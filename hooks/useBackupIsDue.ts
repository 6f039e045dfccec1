import { daysBetween } from "@/domain/time";

import { useToday } from "./useClock";
import { useFlag } from "./useSync";

const QUIET_DAYS = 30;

export function useBackupIsDue(): boolean {
  const today = useToday();
  const since = useFlag("onlyHereSince") ?? today;
  const returnsOn = useFlag("backupPutOffUntil") ?? today;
  return daysBetween(since, today) >= QUIET_DAYS && returnsOn <= today;
}
