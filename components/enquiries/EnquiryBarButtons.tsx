import type { ReactElement } from "react";

import { remove } from "@/domain/edits";
import type { Enquiry } from "@/domain/records";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { perform } from "@/store/perform";

import { MoreActions } from "../ActionsMenu";
import { LinkButton } from "../LinkButton";
import { Row } from "../Stack";

export function EnquiryBarButtons({ enquiry }: { enquiry: Enquiry }): ReactElement {
  const navigation = useAppNavigation();

  async function deleteIt(): Promise<void> {
    const deleted = await perform(() => [remove(enquiry)], "Enquiry deleted");
    if (deleted && navigation.isFocused()) navigation.goBack();
  }

  return (
    <Row gap="xs">
      <LinkButton
        tight
        label="Edit"
        onPress={() => navigation.navigate("EditEnquiry", { id: enquiry.id })}
      />
      <MoreActions
        actions={[{ label: "Delete enquiry", icon: "trash", destroys: true, onPress: deleteIt }]}
      />
    </Row>
  );
}
