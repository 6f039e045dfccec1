import type { ReactElement } from "react";

import { exportBackup, putOffBackup } from "@/store/exportActions";

import { PutOffButton } from "../followUp/PutOffButton";
import { IconRow } from "../IconRow";

export function BackupNudge(): ReactElement {
  return (
    <IconRow
      icon="archive"
      title="Export backup"
      detail="A month of changes is only on this device"
      onPress={exportBackup}
      control={<PutOffButton subject="Backup" onChoose={putOffBackup} />}
    />
  );
}
