import type { ReactElement } from "react";

import { clashesOn } from "@/domain/shoots/clashes";
import type { Now } from "@/domain/time";
import { useFormats } from "@/hooks/useFormats";
import { useStudio } from "@/hooks/usePlanner";

import { Warnings } from "../Callout";
import { LostDrafts } from "../drafts/DraftOffers";
import { ConflictNotice } from "./ConflictNotice";
import { SignedOutNotice } from "./SignedOutNotice";
import { UnreadableNotice } from "./UnreadableNotice";

/** Whatever is amiss. On most days that is nothing. */
export function Notices({ now }: { now: Now }): ReactElement {
  return (
    <>
      <Warnings sentences={clashesOn(useStudio(), now.today, useFormats(), now.instant)} />
      <UnreadableNotice />
      <LostDrafts />
      <SignedOutNotice />
      <ConflictNotice />
    </>
  );
}
