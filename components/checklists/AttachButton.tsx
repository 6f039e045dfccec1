import { type ComponentProps, type ReactElement, useState } from "react";

import { LinkButton } from "../LinkButton";
import { Inline } from "../Stack";
import { TemplateSheet } from "./TemplateSheet";

export function AttachButton(
  props: Omit<ComponentProps<typeof TemplateSheet>, "onClose">,
): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <Inline>
      <LinkButton icon="add-circle" label="Attach checklist" onPress={() => setOpen(true)} />
      {open && <TemplateSheet {...props} onClose={() => setOpen(false)} />}
    </Inline>
  );
}
