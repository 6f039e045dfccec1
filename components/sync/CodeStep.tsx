import type { ReactElement } from "react";
import { object } from "yup";

import { textRule } from "@/domain/inputRules";
import { useEditor } from "@/hooks/useEditor";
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

/** What the code is for. */
export interface CodeAction {
  label: string;
  busyLabel: string;
  destroys?: boolean;
  run(email: string, code: string): Promise<void>;
}

interface CodeStepProps {
  email: string;
  action: CodeAction;
  onOtherAddress(): void;
  onDone(): void;
}

export function CodeStep({ email, action, onOtherAddress, onDone }: CodeStepProps): ReactElement {
  const { form, save, busy, failure } = useEditor({
    schema,
    initial: { code: "" },
    store: ({ code }) => action.run(email, codeIn(code)),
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
      <PillButton
        main={!action.destroys}
        destroys={action.destroys}
        label={busy ? action.busyLabel : action.label}
        onPress={save}
      />
      <Row wrap apart>
        <LinkButton label="Resend code" onPress={resend} />
        <LinkButton label="Change address" onPress={onOtherAddress} />
      </Row>
    </>
  );
}
