import type { ReactElement } from "react";

import {
  changeGreeting,
  greetingFor,
  greetingFormSchema,
  greetingOf,
} from "@/domain/messages/greeting";
import type { Client } from "@/domain/records";
import { useEditor } from "@/hooks/useEditor";
import { commit } from "@/store/perform";

import { FormSheet } from "../form/FormSheet";
import { TextField } from "../form/TextField";

interface GreetingSheetProps {
  client: Client;
  onChanged(before: string, after: string): void;
  onClose(): void;
}

export function GreetingSheet({ client, onChanged, onClose }: GreetingSheetProps): ReactElement {
  const [current, usual] = [greetingOf(client), greetingFor(client.name)];
  const editor = useEditor({
    schema: greetingFormSchema,
    initial: { greeting: current },
    async store({ greeting }) {
      await commit(changeGreeting(client, greeting));
      onChanged(current, greeting.trim() || usual);
    },
    onStored: onClose,
  });
  return (
    <FormSheet
      title="Greeting"
      subtitle={`For every message to ${client.name}`}
      editor={editor}
      onClose={onClose}
    >
      <TextField
        control={editor.form.control}
        name="greeting"
        label="Call them"
        placeholder={usual}
        autoCapitalize="words"
        autoFocus
        onSubmitEditing={editor.save}
      />
    </FormSheet>
  );
}
