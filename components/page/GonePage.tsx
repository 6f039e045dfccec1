import type { ReactElement } from "react";

import { capitalised } from "@/utils/text";

import { NothingHere } from "../NothingHere";
import { ScrollPage } from "./ScrollPage";
import { TopBar } from "./TopBar";

/** What a link shows when its record is not there. */
export function GonePage({ thing }: { thing: string }): ReactElement {
  return (
    <ScrollPage header={<TopBar title={capitalised(thing)} />}>
      <NothingHere
        icon="help-circle"
        title={`This ${thing} isn't here`}
        sentence="It was deleted, or it has not reached this device."
      />
    </ScrollPage>
  );
}
