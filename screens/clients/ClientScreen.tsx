import type { ReactElement } from "react";

import { ClientBarButtons } from "@/components/clients/ClientBarButtons";
import { ClientHeading } from "@/components/clients/ClientHeading";
import { ContactCard } from "@/components/clients/ContactCard";
import { EnquiryRow } from "@/components/enquiries/EnquiryRow";
import { FigureTile, TilePair } from "@/components/FigureTile";
import { NotesSection } from "@/components/NotesSection";
import { NothingHere } from "@/components/NothingHere";
import { GonePage } from "@/components/page/GonePage";
import { ListPage } from "@/components/page/ListPage";
import { TopBar } from "@/components/page/TopBar";
import { ClientPeople } from "@/components/people/ClientPeople";
import { PillButton } from "@/components/PillButton";
import { RowSection } from "@/components/Section";
import { ShootRow } from "@/components/shoots/ShootRow";
import { EarlierVersionsLink } from "@/components/sync/EarlierVersionsLink";
import { accountOf, historyOf } from "@/domain/clients/clientHistory";
import { enquiriesOfClient } from "@/domain/enquiries/enquiries";
import { useFormats } from "@/hooks/useFormats";
import { useStudio } from "@/hooks/usePlanner";
import type { RouteProps } from "@/navigation/routes";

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
          <ClientBarButtons client={client} />
        </TopBar>
      }
      intro={
        <>
          <ClientHeading client={client} />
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
          <RowSection title="Enquiries">
            {enquiriesOfClient(studio, id).map((enquiry) => (
              <EnquiryRow key={enquiry.id} enquiry={enquiry} under="client" />
            ))}
          </RowSection>
          <ClientPeople clientId={id} />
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
    />
  );
}
