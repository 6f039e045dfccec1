import { type ReactElement, useState } from "react";

import { PAYMENT_DUE } from "@/domain/messages/builtInMessages";
import type { Shoot } from "@/domain/records";

import { LinkButton } from "../LinkButton";
import { ShootMessageSheet } from "../messages/ShootMessageSheet";

export function NudgeButton({ shoot }: { shoot: Shoot }): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <>
      <LinkButton label="Remind" onPress={() => setOpen(true)} />
      {open && (
        <ShootMessageSheet
          shoot={shoot}
          messageId={PAYMENT_DUE.id}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
