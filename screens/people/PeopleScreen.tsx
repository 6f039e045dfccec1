import { type ReactElement, useState } from "react";

import { LinkButton } from "@/components/LinkButton";
import { GonePage } from "@/components/page/GonePage";
import { ScrollPage } from "@/components/page/ScrollPage";
import { TopBar } from "@/components/page/TopBar";
import { PersonRow } from "@/components/people/PersonRow";
import { PersonSheet } from "@/components/people/PersonSheet";
import { RowSection } from "@/components/Section";
import { Row } from "@/components/Stack";
import { ownPeopleOf, peopleOfClient } from "@/domain/people/people";
import { roleAndAge } from "@/domain/people/peopleInWords";
import type { Person } from "@/domain/records";
import { dayAndClient } from "@/domain/shoots/shootList";
import { useFormats } from "@/hooks/useFormats";
import { useStudio } from "@/hooks/usePlanner";
import type { RouteProps } from "@/navigation/routes";

export function PeopleScreen({ navigation, route }: RouteProps<"People">): ReactElement {
  const [studio, formats] = [useStudio(), useFormats()];
  const [editing, setEditing] = useState<{ opened?: Person }>();
  const shoot = studio.shoot.get(route.params.id);
  if (!shoot) return <GonePage thing="shoot" />;
  const { clientId, date } = shoot;
  const client = studio.client.get(clientId);
  const row = (person: Person): ReactElement => (
    <PersonRow
      key={person.id}
      person={person}
      about={roleAndAge(person, date)}
      onPress={() => setEditing({ opened: person })}
    />
  );

  return (
    <ScrollPage header={<TopBar title="People" subtitle={dayAndClient(studio, shoot, formats)} />}>
      <RowSection title="Client">
        {client && (
          <PersonRow
            person={client}
            onPress={() => navigation.navigate("Client", { id: clientId })}
          />
        )}
        {peopleOfClient(studio, clientId).map(row)}
      </RowSection>
      <RowSection title="This shoot">{ownPeopleOf(studio, shoot.id).map(row)}</RowSection>
      <Row>
        <LinkButton icon="add-circle" label="Add person" onPress={() => setEditing({})} />
      </Row>
      {editing && (
        <PersonSheet task={{ clientId, shoot, ...editing }} onClose={() => setEditing(undefined)} />
      )}
    </ScrollPage>
  );
}
