import type { ReactElement } from "react";

import { remove } from "@/domain/edits";
import type { Enquiry } from "@/domain/records";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { perform } from "@/store/perform";

import { EditAndMore } from "../page/EditAndMore";

export function EnquiryBarButtons({ enquiry }: { enquiry: Enquiry }): ReactElement {
  const navigation = useAppNavigation();

  async function deleteIt(): Promise<void> {
    const deleted = await perform(() => [remove(enquiry)], "Enquiry deleted");
    if (deleted && navigation.isFocused()) navigation.goBack();
  }

  return (
    <EditAndMore
      onEdit={() => navigation.navigate("EditEnquiry", { id: enquiry.id })}
      actions={[{ label: "Delete enquiry", icon: "trash", destroys: true, onPress: deleteIt }]}
    />
  );
}
