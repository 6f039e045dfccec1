import { type ReactElement, useState } from "react";

import { FormScroller } from "@/components/keyboard";
import { columnStyle, PageFrame } from "@/components/page/PageFrame";
import { TopBar } from "@/components/page/TopBar";
import { Stack } from "@/components/Stack";
import { CodeStep } from "@/components/sync/CodeStep";
import { EmailStep } from "@/components/sync/EmailStep";
import { useSync } from "@/hooks/useSync";
import type { RouteProps } from "@/navigation/routes";

export function SignInScreen({ navigation }: RouteProps<"SignIn">): ReactElement {
  const [step, setStep] = useState({ email: useSync("email") ?? "", sent: false });
  return (
    <PageFrame header={<TopBar title="Sign in" closes />}>
      <FormScroller keyboardShouldPersistTaps="handled">
        <Stack gap="md" style={columnStyle}>
          {step.sent ? (
            <CodeStep
              email={step.email}
              onOtherAddress={() => setStep({ ...step, sent: false })}
              onDone={() => navigation.isFocused() && navigation.goBack()}
            />
          ) : (
            <EmailStep suggested={step.email} onSent={(email) => setStep({ email, sent: true })} />
          )}
        </Stack>
      </FormScroller>
    </PageFrame>
  );
}
