import type { ReactElement } from "react";
import { object } from "yup";

import { textRule } from "@/domain/inputRules";
import { useEditor } from "@/hooks/useEditor";
import { signIn } from "@/store/accountActions";
import { whyNotSaved } from "@/store/perform";
import { account } from "@/store/planner";
import { showToast } from "@/store/toasts";

import { TextField } from "../form/TextField";
import { LinkButton } from "../LinkButton";
import { PillButton } from "../PillButton";
import { Row } from "../Stack";
import { Txt } from "../Txt";

/** Finds the code in what was typed or pasted, such as "123 456" or the mail's whole line. */
const codeIn = (text: string): string =>
  /(?:^|\D)(\d{6})(?!\d)/.exec(text.replace(/[\s-]/g, ""))?.[1] ?? "";

const schema = object({
  code: textRule((text) => !codeIn(text) && "Enter the six digits from the e-mail."),
});

interface CodeStepProps {
  email: string;
  onOtherAddress(): void;
  onDone(): void;
}

export function CodeStep({ email, onOtherAddress, onDone }: CodeStepProps): ReactElement {
  const { form, save, busy, failure } = useEditor({
    schema,
    initial: { code: "" },
    store: ({ code }) => signIn(email, codeIn(code)),
    onStored: onDone,
  });

  async function resend(): Promise<void> {
    form.reset();
    showToast(await account.requestCode(email).then(() => "A new code is on its way", whyNotSaved));
  }

  return (
    <>
      <Txt variant="title">Check your e-mail</Txt>
      <Txt color="quiet">{`We sent a code to ${email}. It works for 10 minutes.`}</Txt>
      <TextField
        control={form.control}
        name="code"
        label="Code"
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onSubmitEditing={save}
        problem={failure}
      />
      <PillButton main label={busy ? "Signing in…" : "Sign in"} onPress={save} />
      <Row wrap apart>
        <LinkButton label="Resend code" onPress={resend} />
        <LinkButton label="Change address" onPress={onOtherAddress} />
      </Row>
    </>
  );
}
