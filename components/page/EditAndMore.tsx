import type { ReactElement } from "react";

import { type MenuActions, MoreActions } from "../ActionsMenu";
import { LinkButton } from "../LinkButton";
import { Row } from "../Stack";

interface EditAndMoreProps {
  onEdit(): void;
  actions: MenuActions;
}

/** The right end of the top bar, on a record's page. */
export function EditAndMore({ onEdit, actions }: EditAndMoreProps): ReactElement {
  return (
    <Row gap="xs">
      <LinkButton tight label="Edit" onPress={onEdit} />
      <MoreActions actions={actions} />
    </Row>
  );
}
