import type { ReactElement } from "react";

import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useSync } from "@/hooks/useSync";

import { RowCard } from "../FlatCard";
import { IconRow } from "../IconRow";

export function SignedOutNotice(): ReactElement | null {
  const navigation = useAppNavigation();
  if (!useSync("hasLostToken")) return null;
  return (
    <RowCard>
      <IconRow
        icon="cloud-offline"
        title="Sync has stopped"
        detail="Sign in again to keep your devices in step"
        onPress={() => navigation.navigate("SignIn")}
      />
    </RowCard>
  );
}
