import { type ReactElement, useState } from "react";

import { OpenEnquiriesRow } from "@/components/enquiries/OpenEnquiriesRow";
import { LinkButton } from "@/components/LinkButton";
import { NothingHere } from "@/components/NothingHere";
import { ListPage } from "@/components/page/ListPage";
import { TabHeader } from "@/components/page/TabHeader";
import { AddButton } from "@/components/RoundButton";
import { SearchBox } from "@/components/SearchBox";
import { Segments } from "@/components/Segments";
import { ShootRow } from "@/components/shoots/ShootRow";
import { Spinner } from "@/components/Spinner";
import { openEnquiries } from "@/domain/enquiries/enquiries";
import { enquiriesMatching } from "@/domain/enquiries/enquirySearch";
import { UPCOMING_AT_LAUNCH } from "@/domain/launchRecords";
import { findShoots, type ShootFilter } from "@/domain/shoots/shootList";
import { foundInShoot } from "@/domain/shoots/shootSearch";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useNow } from "@/hooks/useClock";
import { useFormats } from "@/hooks/useFormats";
import { usePlanner, useStudio } from "@/hooks/usePlanner";
import { counted } from "@/utils/text";

const FILTERS = { upcoming: "Upcoming", past: "Past", all: "All" };
const EMPTY_TITLES = {
  upcoming: "No upcoming shoots",
  past: "No past shoots",
  all: "No shoots yet",
};

export function ShootsScreen(): ReactElement {
  const navigation = useAppNavigation();
  const formats = useFormats();
  const [filter, setFilter] = useState<ShootFilter>("upcoming");
  const [typed, setTyped] = useState("");
  const query = typed.trim();
  const [studio, now] = [useStudio(), useNow()];
  const loading = usePlanner(({ phase }) => phase !== "open");
  // The launch cache has only the top of Upcoming, so every other list waits.
  const waiting = loading && (filter !== "upcoming" || query !== "");
  const found = waiting ? [] : findShoots(studio, filter, query, now);
  const shoots = loading ? found.slice(0, UPCOMING_AT_LAUNCH) : found;
  const other = filter === "past" ? "upcoming" : "past";
  const hidden =
    !waiting && query && filter !== "all" ? findShoots(studio, other, query, now).length : 0;
  const showHidden =
    hidden > 0
      ? {
          label: `Show ${counted(hidden, `${other} match`, `${other} matches`)}`,
          onPress: () => setFilter(other),
        }
      : undefined;
  const hiddenLink = shoots.length > 0 && showHidden && <LinkButton icon="time" {...showHidden} />;
  const enquiries = waiting ? [] : enquiriesMatching(studio, openEnquiries(studio), query);
  const add = (): void => navigation.navigate("NewShoot");
  const open = (id: string): void => navigation.navigate("Shoot", { id });

  return (
    <ListPage
      header={
        <>
          <TabHeader title="Shoots">
            <AddButton label="New shoot" onPress={add} />
          </TabHeader>
          <SearchBox
            label="Search shoots"
            placeholder="Name, type, location or notes"
            value={typed}
            onChangeText={setTyped}
          />
          <Segments label="Show" options={FILTERS} value={filter} onChange={setFilter} />
        </>
      }
      intro={
        (enquiries.length > 0 || hiddenLink) && (
          <>
            {enquiries.length > 0 && <OpenEnquiriesRow enquiries={enquiries} search={query} />}
            {hiddenLink}
          </>
        )
      }
      items={shoots}
      resetKey={filter + query}
      headingOf={(shoot) => formats.month(shoot.date)}
      renderRow={(shoot) => (
        <ShootRow shoot={shoot} found={foundInShoot(studio, shoot, query)} onOpen={open} />
      )}
      outro={loading && <Spinner />}
      empty={
        loading ? null : query ? (
          <NothingHere
            icon="search"
            title={showHidden ? `No ${filter} shoots found` : "No shoots found"}
            sentence="Try a name, a phone number, a type, a location or a word from your notes."
            action={showHidden}
          />
        ) : (
          <NothingHere
            icon="camera"
            title={EMPTY_TITLES[filter]}
            sentence="Shoots that you book are listed here."
            action={{ label: "Add shoot", onPress: add }}
          >
            <LinkButton label="Import shoots" onPress={() => navigation.navigate("Import")} />
          </NothingHere>
        )
      }
    />
  );
}
