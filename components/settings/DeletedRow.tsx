import type { ReactElement } from "react";

import { kindName, titleOf } from "@/domain/describe";
import type { KnownRecord } from "@/domain/records";
import { shootsDeletedWith } from "@/domain/trash";
import { useSurroundings } from "@/hooks/useSurroundings";
import { askAndRestore } from "@/store/shootActions";
import { capitalised, counted } from "@/utils/text";

import { IconRow } from "../IconRow";
import { LinkButton } from "../LinkButton";

export function DeletedRow({ record }: { record: KnownRecord }): ReactElement {
  const around = useSurroundings();
  const title = titleOf(record, around);
  const kind = capitalised(kindName(record.kind));
  const shoots = shootsDeletedWith(around.studio, record.id).length;
  return (
    <IconRow
      icon="trash"
      title={title}
      detail={`${shoots > 0 ? `${kind} with ${counted(shoots, "shoot")}` : kind}\n${around.formats.moment(record.updatedAt, around.today)}`}
      control={
        <LinkButton
          label="Restore"
          spokenAs={`Restore, ${title}`}
          onPress={() => askAndRestore(record, `${kind} restored`)}
        />
      }
    />
  );
}
