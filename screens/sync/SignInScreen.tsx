import type { ReactElement } from "react";

import { PageFrame } from "@/components/page/PageFrame";
import { TopBar } from "@/components/page/TopBar";
import { MailedCodeSteps } from "@/components/sync/MailedCodeSteps";
import { useSync } from "@/hooks/useSync";
import type { RouteProps } from "@/navigation/routes";
import { signIn } from "@/store/accountActions";

export function SignInScreen({ navigation }: RouteProps<"SignIn">): ReactElement {
  const email = useSync("email");
  return (
    <PageFrame header={<TopBar title="Sign in" closes />}>
      <MailedCodeSteps
        title="Sync your devices"
        intro="We e-mail you a code, so there is no password. Use the same address on each device."
        suggestedEmail={email}
        action={{ label: "Sign in", busyLabel: "Signing in…", run: signIn }}
        onDone={() => navigation.isFocused() && navigation.goBack()}
      />
    </PageFrame>
  );
}
