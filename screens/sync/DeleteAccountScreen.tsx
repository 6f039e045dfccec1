import { type ReactElement, useState } from "react";

import { NothingHere } from "@/components/NothingHere";
import { PageFrame } from "@/components/page/PageFrame";
import { ScrollPage } from "@/components/page/ScrollPage";
import { TopBar } from "@/components/page/TopBar";
import { MailedCodeSteps } from "@/components/sync/MailedCodeSteps";
import { SERVER_URL } from "@/constants/server";
import { askAndDeleteByCode } from "@/store/accountActions";

/** For someone who may no longer have the app, so it needs no sign-in. */
export function DeleteAccountScreen(): ReactElement {
  const [deleted, setDeleted] = useState<string>();
  const header = <TopBar title="Delete account" closes />;
  if (!SERVER_URL) {
    return (
      <ScrollPage header={header}>
        <NothingHere
          icon="cloud-offline"
          title="No account to delete"
          sentence="This copy of Shutterday has no sync server."
        />
      </ScrollPage>
    );
  }
  if (deleted) {
    return (
      <ScrollPage header={header}>
        <NothingHere
          icon="checkmark-circle"
          title="Account deleted"
          sentence={`The server now holds no account or studio for ${deleted}. Your devices keep their own data.`}
        />
      </ScrollPage>
    );
  }
  return (
    <PageFrame header={header}>
      <MailedCodeSteps
        title="Delete your Shutterday account"
        intro="This removes your account and your whole studio from the sync server, for good. Your devices keep their own data. We e-mail you a code to check that it is you."
        action={{
          label: "Delete account",
          busyLabel: "Deleting…",
          destroys: true,
          run: askAndDeleteByCode,
        }}
        onDone={setDeleted}
      />
    </PageFrame>
  );
}
