import { type ReactElement, useState } from "react";

import { contactsOf, handoutAsText } from "@/domain/runSheets/handout";
import type { RunSheet } from "@/domain/runSheets/rows";
import { useFormats } from "@/hooks/useFormats";
import { useStudio } from "@/hooks/usePlanner";
import { exportRunSheet } from "@/store/exportActions";
import { dotted } from "@/utils/text";

import { MessageSheet } from "../MessageSheet";
import { PillButton } from "../PillButton";
import { RowSection } from "../Section";
import { Sheet } from "../Sheet";
import { Row } from "../Stack";
import { TickRow } from "../TickRow";

export function HandoutSheet({
  list,
  shoot,
  onClose,
}: RunSheet & { onClose(): void }): ReactElement {
  const studio = useStudio();
  const formats = useFormats();
  const [ticked, setTicked] = useState<Record<string, boolean>>({});
  const [writing, setWriting] = useState(false);
  const contacts = contactsOf(studio, shoot);
  const handout = { list, shoot, contacts: contacts.filter(({ id }) => ticked[id] === true) };

  function sharePdf(): void {
    onClose();
    void exportRunSheet(handout);
  }

  if (writing)
    return (
      <MessageSheet
        title={list.title}
        message={handoutAsText(studio, handout, formats)}
        onClose={onClose}
      />
    );
  return (
    <Sheet
      title="Share run sheet"
      subtitle="Every row is included."
      onClose={onClose}
      pinned={
        <Row wrap>
          <PillButton grow icon="chatbubble" label="As text" onPress={() => setWriting(true)} />
          <PillButton grow icon="document" label="As PDF" onPress={sharePdf} />
        </Row>
      }
    >
      <RowSection title="People to include">
        {contacts.map(({ id, name, role, phone }) => (
          <TickRow
            key={id}
            title={name}
            detail={dotted(role, phone)}
            ticked={ticked[id] === true}
            onChange={(wanted) => setTicked({ ...ticked, [id]: wanted })}
          />
        ))}
      </RowSection>
    </Sheet>
  );
}
