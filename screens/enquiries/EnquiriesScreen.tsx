import { type ReactElement, useState } from "react";

import { EnquiryRow } from "@/components/enquiries/EnquiryRow";
import { NothingHere } from "@/components/NothingHere";
import { ListPage } from "@/components/page/ListPage";
import { TopBar } from "@/components/page/TopBar";
import { AddButton } from "@/components/RoundButton";
import { SearchBox } from "@/components/SearchBox";
import { listedEnquiries, stageOf } from "@/domain/enquiries/enquiries";
import { STAGE_NAMES } from "@/domain/enquiries/enquiriesInWords";
import { enquiriesMatching } from "@/domain/enquiries/enquirySearch";
import { useSurroundings } from "@/hooks/useSurroundings";
import type { RouteProps } from "@/navigation/routes";

export function EnquiriesScreen({ navigation, route }: RouteProps<"Enquiries">): ReactElement {
  const { studio, today } = useSurroundings();
  const [typed, setTyped] = useState(String(route.params?.search ?? ""));
  const all = listedEnquiries(studio);
  const add = (): void => navigation.navigate("NewEnquiry");
  return (
    <ListPage
      header={
        <>
          <TopBar title="Enquiries">
            <AddButton label="New enquiry" onPress={add} />
          </TopBar>
          {all.length > 0 && (
            <SearchBox
              label="Search enquiries"
              placeholder="Name, type, source or notes"
              value={typed}
              onChangeText={setTyped}
            />
          )}
        </>
      }
      items={enquiriesMatching(studio, all, typed.trim())}
      resetKey={typed}
      headingOf={(enquiry) => STAGE_NAMES[stageOf(studio, enquiry, today)]}
      renderRow={(enquiry) => <EnquiryRow enquiry={enquiry} under="stage" />}
      empty={
        all.length > 0 ? (
          <NothingHere
            icon="search"
            title="No enquiries found"
            sentence="Try a name, a phone number, a type or a word from your notes."
          />
        ) : (
          <NothingHere
            icon="mail-unread"
            title="No enquiries yet"
            sentence="Note who has asked, and Today reminds you to follow up."
            action={{ label: "Add enquiry", onPress: add }}
          />
        )
      }
    />
  );
}
