import { type ComponentProps, type ReactElement, useState } from "react";

import { LinkButton } from "../LinkButton";
import { Row } from "../Stack";
import { TemplateSheet } from "./TemplateSheet";

export function AttachButton(
  props: Omit<ComponentProps<typeof TemplateSheet>, "onClose">,
): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <Row>
      <LinkButton icon="add-circle" label="Attach checklist" onPress={() => setOpen(true)} />
      {open && <TemplateSheet {...props} onClose={() => setOpen(false)} />}
    </Row>
  );
}
