import type { ReactElement } from "react";

import { followUpInWords } from "@/domain/enquiries/enquiriesInWords";
import { isPostponed, postponementOf } from "@/domain/enquiries/postponed";
import type { Shoot } from "@/domain/records";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useSurroundings } from "@/hooks/useSurroundings";

import { RowCard } from "../FlatCard";
import { IconRow } from "../IconRow";
import { LinkButton } from "../LinkButton";

/** Leads from a postponed shoot to its enquiry, or straight to its new date. */
export function PostponedRow({ shoot }: { shoot: Shoot }): ReactElement | null {
  const navigation = useAppNavigation();
  const around = useSurroundings();
  const { studio, formats } = around;
  const enquiry = isPostponed(studio, shoot) && postponementOf(studio, shoot);
  if (!enquiry) return null;
  return (
    <RowCard>
      <IconRow
        icon="hourglass"
        title={enquiry.date ? `Perhaps ${formats.shortDay(enquiry.date)}` : "No new date yet"}
        detail={followUpInWords(enquiry, around)}
        onPress={() => navigation.navigate("Enquiry", { id: enquiry.id })}
        control={
          <LinkButton
            label="Book"
            spokenAs="Book a new date"
            onPress={() => navigation.navigate("EditShoot", { id: shoot.id, rebook: "yes" })}
          />
        }
      />
    </RowCard>
  );
}
