import { type ReactElement, useState } from "react";

import { paymentNudgeOf } from "@/domain/messages";
import type { Shoot } from "@/domain/records";
import { useNow } from "@/hooks/useClock";
import { useFormats } from "@/hooks/useFormats";
import { useStudio } from "@/hooks/usePlanner";

import { LinkButton } from "../LinkButton";
import { MessageSheet } from "../MessageSheet";

function NudgeSheet({ shoot, onClose }: { shoot: Shoot; onClose(): void }): ReactElement {
  const message = paymentNudgeOf(useStudio(), shoot, useNow(), useFormats());
  return <MessageSheet title="Payment reminder" message={message} onClose={onClose} />;
}

export function NudgeButton({ shoot }: { shoot: Shoot }): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <>
      <LinkButton label="Remind" onPress={() => setOpen(true)} />
      {open && <NudgeSheet shoot={shoot} onClose={() => setOpen(false)} />}
    </>
  );
}
