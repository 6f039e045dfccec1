import type { ReactElement } from "react";

import { conflictInWords } from "@/domain/sync/conflictInWords";
import { newConflicts } from "@/domain/sync/earlierVersions";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useSurroundings } from "@/hooks/useSurroundings";

import { RowCard } from "../FlatCard";
import { IconRow } from "../IconRow";

export function ConflictNotice(): ReactElement | null {
  const navigation = useAppNavigation();
  const around = useSurroundings();
  const [newest, ...others] = newConflicts(around.studio);
  if (!newest) return null;
  const { title, summary } = conflictInWords(newest, around);
  return (
    <RowCard>
      <IconRow
        icon="git-compare"
        title="Changed in two places"
        detail={`${title}\n${summary}`}
        value={others.length > 0 ? `+${others.length}` : undefined}
        onPress={() => navigation.navigate("Versions")}
      />
    </RowCard>
  );
}
