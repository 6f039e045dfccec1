import { type ReactElement, useState } from "react";

import type { RestorePlan } from "@/domain/importing/restore";
import { tally } from "@/domain/importing/tally";
import type { Envelope } from "@/domain/records";
import { cashWarning, paymentsIn } from "@/domain/statistics/cash";
import type { Import } from "@/hooks/useImport";
import { useSurroundings } from "@/hooks/useSurroundings";
import { planner } from "@/store/planner";
import { restoreBackup } from "@/store/restoreBackup";
import { oncePer } from "@/utils/collections";
import { counted } from "@/utils/text";

import { CardList } from "../CardList";
import { RowCard } from "../FlatCard";
import { TickRow } from "../TickRow";
import { EntryRow } from "./EntryRow";
import { PreviewIntro } from "./PreviewIntro";

interface BackupPreviewProps {
  flow: Import;
  name: string;
  plan: RestorePlan;
}

// It goes through a whole backup, and the preview is drawn again at every step of a restore.
const inWords = oncePer((records: Envelope[]) => tally(records.map(({ kind }) => kind)));

function fitsHeadline(records: Envelope[]): boolean {
  const kinds = new Set<string>();
  return records.every(({ kind }) => kinds.add(kind).size <= 2);
}

const inBrief = (records: Envelope[]): string =>
  fitsHeadline(records) ? inWords(records) : counted(records.length, "entry", "entries");

function headlineFor({ added }: RestorePlan, wantedBack: Envelope[]): string {
  if (added.length > 0) return `Adds ${inBrief(added)}`;
  return wantedBack.length > 0 ? `Brings back ${inBrief(wantedBack)}` : "Nothing to add";
}

export function BackupPreview({ flow, name, plan }: BackupPreviewProps): ReactElement {
  const { arriving, added, updated, removed, same, outdated, leftOut } = plan;
  const { studio, formats } = useSurroundings();
  const removedIds = new Set(removed.map(({ id }) => id));
  const lostPayments = (removed.length > 0 ? paymentsIn(studio, {}) : []).filter(
    ({ id, shootId }) => removedIds.has(id) || removedIds.has(shootId),
  );
  const [bringsBack, setBringsBack] = useState(false);
  const wantedBack = bringsBack ? outdated : [];
  const changesSomething = arriving.length + wantedBack.length > 0;
  return (
    <CardList
      intro={
        <PreviewIntro
          flow={flow}
          fileName={name}
          headline={headlineFor(plan, wantedBack)}
          facts={[
            !fitsHeadline(added) && `They are ${inWords(added)}.`,
            updated.length > 0 &&
              `It has newer versions of ${inWords(updated)}. What they replace is kept under Earlier versions.`,
            removed.length > 0 &&
              `It deletes ${inWords(removed)}, deleted before the backup was made.${cashWarning(lostPayments, formats)}`,
            same > 0 && `${counted(same, "entry is", "entries are")} already here.`,
            leftOut.length > 0 &&
              `${counted(leftOut.length, "entry", "entries")} can't be read, and will be left out.`,
            changesSomething && "A restore has no Undo.",
          ]}
          obstacle={changesSomething ? undefined : ""}
          onImport={() =>
            flow.store(async (onProgress) => {
              await restoreBackup(planner, arriving, wantedBack, onProgress);
              return { what: inWords([...added, ...updated, ...wantedBack]) || "the backup" };
            })
          }
        >
          {outdated.length > 0 && (
            <RowCard>
              <TickRow
                title={`Also bring back ${inWords(outdated)}`}
                detail="Deleted or changed here since the backup. They return as they were then."
                ticked={bringsBack}
                onChange={setBringsBack}
              />
            </RowCard>
          )}
        </PreviewIntro>
      }
      items={leftOut}
      headingOf={() => "Can't be read"}
      renderRow={(entry) => <EntryRow outcome="leftOut" entry={entry} />}
    />
  );
}
