import { type ReactElement, useState } from "react";

import { birthdayInWords } from "@/domain/clients/birthdays";
import { peopleOfClient } from "@/domain/people/people";
import { roleAndAge } from "@/domain/people/peopleInWords";
import type { Person } from "@/domain/records";
import { useSurroundings } from "@/hooks/useSurroundings";
import { onLines } from "@/utils/text";

import { LinkButton } from "../LinkButton";
import { RowSection } from "../Section";
import { Row, Stack } from "../Stack";
import { PersonRow } from "./PersonRow";
import { PersonSheet } from "./PersonSheet";

export function ClientPeople({ clientId }: { clientId: string }): ReactElement {
  const { studio, formats, today } = useSurroundings();
  const [editing, setEditing] = useState<{ opened?: Person }>();
  return (
    <Stack>
      <RowSection title="People">
        {peopleOfClient(studio, clientId).map((person) => (
          <PersonRow
            key={person.id}
            person={person}
            about={onLines(roleAndAge(person, today), birthdayInWords(person.birthday, formats))}
            onPress={() => setEditing({ opened: person })}
          />
        ))}
      </RowSection>
      <Row>
        <LinkButton icon="add-circle" label="Add person" onPress={() => setEditing({})} />
      </Row>
      {editing && (
        <PersonSheet task={{ clientId, ...editing }} onClose={() => setEditing(undefined)} />
      )}
    </Stack>
  );
}
