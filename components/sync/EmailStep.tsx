import type { ReactElement } from "react";
import { object } from "yup";

import { textRule } from "@/domain/inputRules";
import { NOT_AN_ADDRESS, readEmail } from "@/domain/sync/email";
import { useEditor } from "@/hooks/useEditor";
import { account } from "@/store/planner";

import { TextField } from "../form/TextField";
import { PillButton } from "../PillButton";

const schema = object({ email: textRule((text) => !readEmail(text) && NOT_AN_ADDRESS) });

interface EmailStepProps {
  suggested: string;
  onSent(email: string): void;
}

export function EmailStep({ suggested, onSent }: EmailStepProps): ReactElement {
  const { form, save, busy, failure } = useEditor({
    schema,
    initial: { email: suggested },
    store: ({ email }) => account.requestCode(email),
    onStored: () => onSent(readEmail(form.getValues("email")) ?? ""),
  });
  return (
    <>
      <TextField
        control={form.control}
        name="email"
        label="E-mail"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        enterKeyHint="send"
        onSubmitEditing={save}
        problem={failure}
      />
      <PillButton main label={busy ? "Sending…" : "Send code"} onPress={save} />
    </>
  );
}
