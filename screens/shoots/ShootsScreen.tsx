import { type ReactElement, useState } from "react";

import { LinkButton } from "@/components/LinkButton";
import { NothingHere } from "@/components/NothingHere";
import { ListPage } from "@/components/page/ListPage";
import { TabHeader } from "@/components/page/TabHeader";
import { AddButton } from "@/components/RoundButton";
import { SearchBox } from "@/components/SearchBox";
import { Segments } from "@/components/Segments";
import { ShootRow } from "@/components/shoots/ShootRow";
import { findShoots, type ShootFilter } from "@/domain/shoots/shootList";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useToday } from "@/hooks/useClock";
import { useFormats } from "@/hooks/useFormats";
import { useStudio } from "@/hooks/usePlanner";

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
  const shoots = findShoots(useStudio(), filter, query, useToday());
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
            placeholder="Client or location"
            value={typed}
            onChangeText={setTyped}
          />
          <Segments label="Show" options={FILTERS} value={filter} onChange={setFilter} />
        </>
      }
      items={shoots}
      resetKey={filter + query}
      headingOf={(shoot) => formats.month(shoot.date)}
      renderRow={(shoot) => <ShootRow shoot={shoot} onOpen={open} />}
      empty={
        query ? (
          <NothingHere
            icon="search"
            title="No shoots found"
            sentence="Try a client's name or a location."
            action={
              filter === "all"
                ? undefined
                : { label: "Search all shoots", onPress: () => setFilter("all") }
            }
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
