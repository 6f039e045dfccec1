import type { ReactElement } from "react";

import { NothingHere } from "../NothingHere";
import { ScrollPage } from "../page/ScrollPage";
import type { ButtonAction } from "../PillButton";

interface ErrorPageProps {
  title: string;
  sentence: string;
  action: ButtonAction;
}

/** A whole page for when the app can't go on as it is. */
export function ErrorPage(props: ErrorPageProps): ReactElement {
  return (
    <ScrollPage>
      <NothingHere icon="alert-circle" {...props} />
    </ScrollPage>
  );
}
