import type { ReactElement } from "react";

import { EnquiryBarButtons } from "@/components/enquiries/EnquiryBarButtons";
import { EnquiryButtons } from "@/components/enquiries/EnquiryButtons";
import { EnquiryCard } from "@/components/enquiries/EnquiryCard";
import { EnquiryHeading } from "@/components/enquiries/EnquiryHeading";
import { EnquiryTiles } from "@/components/enquiries/EnquiryTiles";
import { NotesSection } from "@/components/NotesSection";
import { GonePage } from "@/components/page/GonePage";
import { ScrollPage } from "@/components/page/ScrollPage";
import { TopBar } from "@/components/page/TopBar";
import { RowSection } from "@/components/Section";
import { ShootRow } from "@/components/shoots/ShootRow";
import { EarlierVersionsLink } from "@/components/sync/EarlierVersionsLink";
import { shootOfEnquiry } from "@/domain/enquiries/enquiries";
import { useStudio } from "@/hooks/usePlanner";
import type { RouteProps } from "@/navigation/routes";

export function EnquiryScreen({ navigation, route }: RouteProps<"Enquiry">): ReactElement {
  const studio = useStudio();
  const enquiry = studio.enquiry.get(route.params.id);
  if (!enquiry) return <GonePage thing="enquiry" />;
  const shoot = shootOfEnquiry(studio, enquiry);

  return (
    <ScrollPage
      header={
        <TopBar title="Enquiry">
          <EnquiryBarButtons enquiry={enquiry} />
        </TopBar>
      }
    >
      <EnquiryHeading enquiry={enquiry} />
      <EnquiryTiles enquiry={enquiry} />
      <EnquiryCard enquiry={enquiry} />
      <RowSection title="Their shoot">
        {shoot && (
          <ShootRow
            titledByType
            shoot={shoot}
            onOpen={(id) => navigation.navigate("Shoot", { id })}
          />
        )}
      </RowSection>
      <NotesSection notes={enquiry.notes} />
      <EnquiryButtons enquiry={enquiry} />
      <EarlierVersionsLink id={enquiry.id} />
    </ScrollPage>
  );
}
