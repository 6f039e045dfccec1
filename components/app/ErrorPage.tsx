import { type ReactElement, useState } from "react";

import { knownReason } from "@/services/errors/explainError";

import { LinkButton } from "../LinkButton";
import { NothingHere } from "../NothingHere";
import { ScrollPage } from "../page/ScrollPage";
import type { ButtonAction } from "../PillButton";
import { ErrorLogView } from "./ErrorLogView";

interface ErrorPageProps {
  title: string;
  error: unknown;
  /** What became of the user's data. */
  reassurance: string;
  action: ButtonAction;
}

/** A whole page for when the app can't go on as it is. */
export function ErrorPage({ title, error, reassurance, action }: ErrorPageProps): ReactElement {
  const [showsLog, setShowsLog] = useState(false);
  return (
    <ScrollPage>
      <NothingHere
        icon="alert-circle"
        title={title}
        sentence={`${knownReason(error) ?? "This was unexpected."} ${reassurance}`}
        action={action}
      >
        <LinkButton
          label={showsLog ? "Hide error log" : "Show error log"}
          onPress={() => setShowsLog(!showsLog)}
        />
      </NothingHere>
      {showsLog && <ErrorLogView />}
    </ScrollPage>
  );
}
