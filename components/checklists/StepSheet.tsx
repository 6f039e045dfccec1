import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";

import type { ItemContent } from "@/domain/checklists/items";
import { listMessages } from "@/domain/messages/messageList";
import {
  STEP_UNITS,
  type StepDetails,
  stepFormSchema,
  stepFromForm,
  stepToForm,
} from "@/domain/steps/stepForm";
import { useEditor } from "@/hooks/useEditor";
import { useStudio } from "@/hooks/usePlanner";
import { capitalised, excerpt } from "@/utils/text";

import { ChoiceField } from "../form/ChoiceField";
import { FormSheet } from "../form/FormSheet";
import { Suggestions } from "../form/Suggestions";
import { TextField } from "../form/TextField";
import { PillButton } from "../PillButton";

const MOMENTS = { before: "Before", sameDay: "On the day", after: "After" };
const UNITS = STEP_UNITS.map((text) => ({ text, label: capitalised(text) }));

interface StepSheetProps {
  line: ItemContent;
  onChange(details: StepDetails): void;
  onClose(): void;
}

/** Gives an item in the editor its day, and a message to go with it. */
export function StepSheet({ line, onChange, onClose }: StepSheetProps): ReactElement {
  const messages = [{ id: "", title: "None" }, ...listMessages(useStudio())];
  const editor = useEditor({
    schema: stepFormSchema,
    initial: stepToForm(line),
    store: async (form) => onChange(stepFromForm(form)),
    onStored: onClose,
  });
  const { control } = editor.form;
  const due = useWatch({ control, name: "due" });

  function removeDay(): void {
    onChange({ dueDays: undefined, messageId: undefined });
    editor.abandon();
  }

  return (
    <FormSheet
      title="Day"
      subtitle={excerpt(line.text)}
      saveLabel="Done"
      editor={editor}
      onClose={onClose}
      footer={line.dueDays !== undefined && <PillButton label="Remove day" onPress={removeDay} />}
    >
      <ChoiceField
        control={control}
        name="due"
        label="Counted from the shoot"
        choices={Object.keys(MOMENTS)}
        labels={MOMENTS}
      />
      {due !== "sameDay" && (
        <TextField
          control={control}
          name="count"
          label="How many"
          inputMode="numeric"
          selectTextOnFocus
          after={
            <Suggestions control={control} name="unit" label="Days or weeks" suggestions={UNITS} />
          }
        />
      )}
      <ChoiceField
        control={control}
        name="messageId"
        label="Message to send"
        choices={messages.map(({ id }) => id)}
        labels={Object.fromEntries(messages.map(({ id, title }) => [id, title]))}
      />
    </FormSheet>
  );
}
