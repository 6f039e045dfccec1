import { type ReactElement, useState } from "react";

import { FormScroller } from "../FormScroller";
import { columnStyle } from "../page/PageFrame";
import { Stack } from "../Stack";
import { Txt } from "../Txt";
import { type CodeAction, CodeStep } from "./CodeStep";
import { EmailStep } from "./EmailStep";

interface MailedCodeStepsProps {
  title: string;
  intro: string;
  suggestedEmail?: string;
  action: CodeAction;
  onDone(email: string): void;
}

/** Asks for an address, and then for the code that was mailed to it. */
export function MailedCodeSteps({
  title,
  intro,
  suggestedEmail = "",
  action,
  onDone,
}: MailedCodeStepsProps): ReactElement {
  const [step, setStep] = useState({ email: suggestedEmail, sent: false });
  return (
    <FormScroller keyboardShouldPersistTaps="handled">
      <Stack gap="md" style={columnStyle}>
        {step.sent ? (
          <CodeStep
            email={step.email}
            action={action}
            onOtherAddress={() => setStep({ ...step, sent: false })}
            onDone={() => onDone(step.email)}
          />
        ) : (
          <>
            <Txt variant="title">{title}</Txt>
            <Txt color="quiet">{intro}</Txt>
            <EmailStep suggested={step.email} onSent={(email) => setStep({ email, sent: true })} />
          </>
        )}
      </Stack>
    </FormScroller>
  );
}
