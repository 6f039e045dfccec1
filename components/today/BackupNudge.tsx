import type { ReactElement } from "react";

import { daysBetween } from "@/domain/time";
import { useToday } from "@/hooks/useClock";
import { useFlag } from "@/hooks/useSync";
import { exportBackup } from "@/store/exportActions";

import { LinkButton } from "../LinkButton";
import { Row } from "../Stack";
import { Caption } from "../Txt";

const QUIET_DAYS = 30;

export function BackupNudge(): ReactElement | null {
  const today = useToday();
  const since = useFlag("onlyHereSince");
  if (!since || daysBetween(since, today) < QUIET_DAYS) return null;
  return (
    <Row>
      <Caption fill>A month of changes is only on this device.</Caption>
      <LinkButton label="Export backup" onPress={exportBackup} />
    </Row>
  );
}
