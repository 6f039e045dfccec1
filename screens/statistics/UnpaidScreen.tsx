import type { ReactElement } from "react";

import { FigureTile, TilePair } from "@/components/FigureTile";
import { NothingHere } from "@/components/NothingHere";
import { ListPage } from "@/components/page/ListPage";
import { TopBar } from "@/components/page/TopBar";
import { ShootRow } from "@/components/shoots/ShootRow";
import { totalsOf } from "@/domain/payments/balance";
import { unpaidBefore } from "@/domain/payments/unpaid";
import { isDay } from "@/domain/time";
import { useToday } from "@/hooks/useClock";
import { useFormats } from "@/hooks/useFormats";
import { useStudio } from "@/hooks/usePlanner";
import type { RouteProps } from "@/navigation/routes";

export function UnpaidScreen({
  navigation,
  route: { params },
}: RouteProps<"Unpaid">): ReactElement {
  const studio = useStudio();
  const formats = useFormats();
  const today = useToday();
  const before = isDay(params?.before) ? params.before : today;
  const shoots = unpaidBefore(studio, before);
  return (
    <ListPage
      header={<TopBar title="Unpaid shoots" />}
      intro={
        <TilePair>
          <FigureTile
            label={`Owed from before ${formats.shortDay(before)}`}
            figure={formats.money(totalsOf(studio, shoots).remaining)}
          />
        </TilePair>
      }
      items={shoots}
      headingOf={({ date }) => formats.month(date)}
      renderRow={(shoot) => (
        <ShootRow
          shoot={shoot}
          figure="remaining"
          onOpen={(id) => navigation.navigate("Shoot", { id })}
        />
      )}
      empty={
        <NothingHere
          icon="wallet"
          title="All paid"
          sentence="Nothing is owed from earlier shoots."
        />
      }
    />
  );
}
