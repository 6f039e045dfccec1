import type { ReactElement } from "react";

import { outcomeOf } from "@/domain/enquiries/enquiries";
import { closeAsLost } from "@/domain/enquiries/enquiryEdits";
import type { Enquiry } from "@/domain/records";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useStudio } from "@/hooks/usePlanner";
import { askAndReopen, confirmNotYetBooked } from "@/store/enquiryActions";
import { perform } from "@/store/perform";

import { PillButton } from "../PillButton";
import { Stack } from "../Stack";

export function EnquiryButtons({ enquiry }: { enquiry: Enquiry }): ReactElement {
  const navigation = useAppNavigation();
  const studio = useStudio();

  async function book(): Promise<void> {
    if (await confirmNotYetBooked(enquiry))
      navigation.navigate("NewShoot", { enquiryId: enquiry.id });
  }

  if (outcomeOf(studio, enquiry))
    return <PillButton label="Reopen" onPress={() => askAndReopen(enquiry)} />;
  return (
    <Stack gap="sm">
      <PillButton main label="Book this shoot" onPress={book} />
      <PillButton
        label="Didn't book"
        onPress={() => perform(closeAsLost(enquiry), "Enquiry closed")}
      />
    </Stack>
  );
}
