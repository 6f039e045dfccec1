import { type ReactElement, useState } from "react";

import { paymentNudgeOf } from "@/domain/messages";
import type { Shoot } from "@/domain/records";
import { useFormats } from "@/hooks/useFormats";
import { useStudio } from "@/hooks/usePlanner";

import { LinkButton } from "../LinkButton";
import { MessageSheet } from "../MessageSheet";

export function NudgeButton({ shoot }: { shoot: Shoot }): ReactElement {
  const studio = useStudio();
  const formats = useFormats();
  const [open, setOpen] = useState(false);
  return (
    <>
      <LinkButton label="Remind" onPress={() => setOpen(true)} />
      {open && (
        <MessageSheet
          title="Payment reminder"
          message={paymentNudgeOf(studio, shoot, formats)}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
