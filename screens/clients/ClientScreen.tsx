import type { ReactElement } from "react";

import { ContactCard } from "@/components/clients/ContactCard";
import { MergeButton } from "@/components/clients/MergeButton";
import { FigureTile, TilePair } from "@/components/FigureTile";
import { LinkButton } from "@/components/LinkButton";
import { Monogram } from "@/components/Monogram";
import { NotesSection } from "@/components/NotesSection";
import { NothingHere } from "@/components/NothingHere";
import { GonePage } from "@/components/page/GonePage";
import { ListPage } from "@/components/page/ListPage";
import { TopBar } from "@/components/page/TopBar";
import { PillButton } from "@/components/PillButton";
import { ShootRow } from "@/components/shoots/ShootRow";
import { Row } from "@/components/Stack";
import { EarlierVersionsLink } from "@/components/sync/EarlierVersionsLink";
import { Txt } from "@/components/Txt";
import { accountOf, historyOf } from "@/domain/clients/clientHistory";
import { useFormats } from "@/hooks/useFormats";
import { useStudio } from "@/hooks/usePlanner";
import type { RouteProps } from "@/navigation/routes";
import { askAndDeleteClient } from "@/store/clientActions";

export function ClientScreen({ navigation, route }: RouteProps<"Client">): ReactElement {
  const { id } = route.params;
  const studio = useStudio();
  const { money } = useFormats();
  const client = studio.client.get(id);
  if (!client) return <GonePage thing="client" />;
  const { booked, owed } = accountOf(studio, id);

  return (
    <ListPage
      header={
        <TopBar title="Client">
          <LinkButton
            tight
            label="Edit"
            onPress={() => navigation.navigate("EditClient", { id })}
          />
        </TopBar>
      }
      intro={
        <>
          <Row gap="snug">
            <Monogram name={client.name} large />
            <Txt variant="heading" fill selectable>
              {client.name}
            </Txt>
          </Row>
          <ContactCard client={client} />
          <TilePair>
            <FigureTile label="Total booked" figure={money(booked)} />
            <FigureTile label="Balance owed" figure={money(owed)} />
          </TilePair>
          <PillButton
            main
            label="Book a shoot"
            onPress={() => navigation.navigate("NewShoot", { clientId: id })}
          />
          <NotesSection notes={client.notes} />
          <EarlierVersionsLink id={id} />
        </>
      }
      items={historyOf(studio, id)}
      headingOf={({ date }) => `Shoots in ${date.slice(0, 4)}`}
      renderRow={(shoot) => (
        <ShootRow
          titledByType
          shoot={shoot}
          onOpen={() => navigation.navigate("Shoot", { id: shoot.id })}
        />
      )}
      empty={
        <NothingHere
          compact
          icon="camera"
          title="No shoots yet"
          sentence="Their shoots will be listed here."
        />
      }
      outro={
        <>
          <MergeButton client={client} />
          <PillButton
            destroys
            label="Delete client"
            onPress={async () => (await askAndDeleteClient(client)) && navigation.goBack()}
          />
        </>
      }
    />
  );
}
