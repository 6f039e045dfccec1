import type { ReactElement } from "react";

import { earlierVersionsOf } from "@/domain/sync/earlierVersions";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useStudio } from "@/hooks/usePlanner";

import { RowCard } from "../FlatCard";
import { IconRow } from "../IconRow";

interface EarlierVersionsLinkProps {
  id?: string;
  /** An editor is left, since it would go on showing the version that it opened with. */
  inEditor?: boolean;
}

export function EarlierVersionsLink({
  id,
  inEditor,
}: EarlierVersionsLinkProps): ReactElement | null {
  const navigation = useAppNavigation();
  const { length } = earlierVersionsOf(useStudio(), id);
  if (length === 0) return null;
  const params = id === undefined ? undefined : { id };
  return (
    <RowCard>
      <IconRow
        icon="albums"
        title="Earlier versions"
        value={String(length)}
        onPress={() =>
          inEditor
            ? navigation.replace("Versions", params)
            : navigation.navigate("Versions", params)
        }
      />
    </RowCard>
  );
}
