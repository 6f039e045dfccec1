import type { ReactElement } from "react";

import { NothingHere } from "../NothingHere";
import { ScrollPage } from "../page/ScrollPage";
import type { Action } from "../Pill";

interface MishapProps {
  title: string;
  sentence: string;
  action: Action;
}

/** A whole page for when the app can't go on as it is. */
export function Mishap(props: MishapProps): ReactElement {
  return (
    <ScrollPage>
      <NothingHere icon="alert-circle" {...props} />
    </ScrollPage>
  );
}
