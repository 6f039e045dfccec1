import type { ReactElement } from "react";
import { ScrollView } from "react-native";

import { space } from "@/constants/theme";
import { type Import, type Imported, useImport } from "@/hooks/useImport";
import { performUndo } from "@/store/perform";

import { Callout } from "../Callout";
import { IconRow } from "../IconRow";
import { LinkButton } from "../LinkButton";
import { NothingHere } from "../NothingHere";
import { columnStyle } from "../page/PageFrame";
import { PillButton } from "../PillButton";
import { RowSection } from "../Section";
import { Row } from "../Stack";
import { Txt } from "../Txt";
import { BackupPreview } from "./BackupPreview";
import { ListPreview } from "./ListPreview";

function Welcome({ flow }: { flow: Import }): ReactElement {
  return (
    <>
      <Txt color="quiet">
        The file is read on this device, and nothing is stored before you have seen a preview.
      </Txt>
      {flow.problem ? <Callout tone="bad">{flow.problem}</Callout> : null}
      <PillButton
        main
        label={flow.stage.is === "reading" ? "Reading…" : "Choose file"}
        disabled={flow.stage.is === "reading"}
        onPress={flow.choose}
      />
      <RowSection title="What you can bring, in any order">
        <IconRow
          icon="people"
          title="Contacts"
          detail="A .vcf file from iPhone, Android, Google or Outlook"
        />
        <IconRow icon="grid" title="A spreadsheet" detail="Clients or shoots, as .xlsx or .csv" />
        <IconRow
          icon="calendar"
          title="A calendar"
          detail="An .ics file or Google's .zip; you tick the events that are shoots"
        />
        <IconRow icon="archive" title="A backup" detail="From Shutterday on any device" />
      </RowSection>
    </>
  );
}

function Finished({
  flow,
  what,
  undo,
  onDone,
}: Imported & { flow: Import; onDone(): void }): ReactElement {
  async function takeBack(): Promise<void> {
    if (undo && (await performUndo(undo, "The import was undone"))) flow.startAgain();
  }
  return (
    <NothingHere
      icon="checkmark-circle"
      title={`Imported ${what}`}
      sentence="It is all saved on this device."
      action={{ label: "Done", onPress: onDone }}
    >
      <Row gap="xl">
        {undo && <LinkButton label="Undo" onPress={takeBack} />}
        <LinkButton label="Choose file" onPress={flow.choose} />
      </Row>
    </NothingHere>
  );
}

export function ImportFlow({ onDone }: { onDone(): void }): ReactElement {
  const flow = useImport();
  const { stage } = flow;
  if (stage.is === "previewing")
    return <ListPreview flow={flow} name={stage.name} source={stage.source} />;
  if (stage.is === "previewingBackup")
    return <BackupPreview flow={flow} name={stage.name} plan={stage.plan} />;
  return (
    <ScrollView contentContainerStyle={[columnStyle, { gap: space.snug, paddingBottom: space.xl }]}>
      {stage.is === "done" ? (
        <Finished flow={flow} what={stage.what} undo={stage.undo} onDone={onDone} />
      ) : (
        <Welcome flow={flow} />
      )}
    </ScrollView>
  );
}
