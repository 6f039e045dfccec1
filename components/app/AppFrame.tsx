import type { ReactElement, ReactNode } from "react";
import { Portal } from "react-native-paper";

import { useCovered } from "@/hooks/useOverlay";
import { usePlanner } from "@/hooks/usePlanner";
import { ACTIVITIES } from "@/services/errors/explainError";
import { openApp } from "@/store/launch";

import { Stack } from "../Stack";
import { DoubleTapGuard } from "./DoubleTapGuard";
import { ErrorPage } from "./ErrorPage";
import { QuestionDialog } from "./QuestionDialog";
import { PageToast } from "./ToastBar";

/** The screens with what floats over them, or the reason why the data could not be opened. */
export function AppFrame({ children }: { children: ReactNode }): ReactElement {
  const failed = usePlanner(({ phase }) => phase === "failed");
  const failure = usePlanner((state) => state.failure);
  const covered = useCovered();

  if (failed) {
    return (
      <ErrorPage
        title={ACTIVITIES.open}
        error={failure}
        reassurance="Nothing has been changed or removed."
        action={{ label: "Try again", onPress: () => openApp() }}
      />
    );
  }
  return (
    <DoubleTapGuard>
      {/* A host of its own, so that a crash inside a sheet reaches the crash guard. */}
      <Portal.Host>
        {/* Never flattened, or hiding it would make a phone detach every screen inside. */}
        <Stack fill collapsable={false} role="main" aria-hidden={covered}>
          {children}
        </Stack>
        <PageToast />
        <QuestionDialog />
      </Portal.Host>
    </DoubleTapGuard>
  );
}
