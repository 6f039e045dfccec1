import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { StyleSheet } from "react-native";

import { MOST_ITEMS } from "@/domain/checklists/itemEdits";
import {
  newSheetId,
  pasteFormSchema,
  type PasteTarget,
  readPaste,
  savePaste,
} from "@/domain/runSheets/pasteForm";
import { placesInWords } from "@/domain/runSheets/rows";
import { firstStart } from "@/domain/shoots/shootList";
import { useInitialValue } from "@/hooks/useInitialValue";
import { usePageEditor } from "@/hooks/usePageEditor";
import { useStudio } from "@/hooks/usePlanner";
import { counted, dotted } from "@/utils/text";

import { RowCard } from "../FlatCard";
import { FieldRow } from "../form/Labelled";
import { TextField } from "../form/TextField";
import { TimeField } from "../form/TimeField";
import { FormPage } from "../page/FormPage";
import { Section } from "../Section";
import { Caption } from "../Txt";
import { PreviewLine } from "./SheetLines";

const EXAMPLE = "1:30 pm Ceremony @ Town Hall\n2:30 Family groups\nWith the grandparents";

interface PasteEditorProps {
  target: PasteTarget;
  onStored(newListId: string): void;
}

export function PasteEditor({ target, onStored }: PasteEditorProps): ReactElement {
  const studio = useStudio();
  const id = useInitialValue(() => newSheetId(studio, target.shoot));
  const editor = usePageEditor({
    thing: "run sheet",
    isNew: true,
    schema: pasteFormSchema(target),
    initial: { lines: "", time: firstStart(target.shoot), every: "" },
    toEdit: (form) => savePaste(id, form, target),
    confirmation: target.list && "Added to the run sheet",
    onStored: () => onStored(id),
  });
  const { control } = editor.form;
  const [lines, time, every] = useWatch({ control, name: ["lines", "time", "every"] });
  const { rows, lacksTimes } = readPaste({ lines, time, every }, target);

  return (
    <FormPage title={target.list ? "Add rows" : "New run sheet"} editor={editor}>
      <TextField
        autoFocus
        multiline
        control={control}
        name="lines"
        label="Timeline or names"
        placeholder={EXAMPLE}
        style={styles.lines}
      />
      {lacksTimes && (
        <FieldRow>
          <TimeField control={control} name="time" label="First at" />
          <TextField control={control} name="every" label="Minutes each" inputMode="numeric" />
        </FieldRow>
      )}
      {rows.length > 0 && (
        <Section title="Preview">
          <RowCard>
            {rows.slice(0, MOST_ITEMS).map((row, position) => (
              <PreviewLine key={position} row={row} />
            ))}
          </RowCard>
          <Caption>{dotted(counted(rows.length, "row"), placesInWords(rows))}</Caption>
        </Section>
      )}
    </FormPage>
  );
}

// It scrolls by itself, so that a long paste leaves the preview in sight.
const styles = StyleSheet.create({ lines: { height: 176 } });
