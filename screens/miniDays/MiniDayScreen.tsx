import type { ReactElement } from "react";

import { BelowTheFold } from "@/components/BelowTheFold";
import { WaitingList } from "@/components/enquiries/WaitingList";
import { FigureTile, TilePair } from "@/components/FigureTile";
import { RowCard } from "@/components/FlatCard";
import { IconRow } from "@/components/IconRow";
import { MiniDayTiles } from "@/components/miniDays/MiniDayTiles";
import { MiniSlots } from "@/components/miniDays/MiniSlots";
import { EditAndMore } from "@/components/page/EditAndMore";
import { GonePage } from "@/components/page/GonePage";
import { ScrollPage } from "@/components/page/ScrollPage";
import { TopBar } from "@/components/page/TopBar";
import { PlaceRow } from "@/components/places/PlaceRow";
import { Stack } from "@/components/Stack";
import { EarlierVersionsLink } from "@/components/sync/EarlierVersionsLink";
import { Caption, Txt } from "@/components/Txt";
import { remove } from "@/domain/edits";
import { bookedInWords, shootsOfMiniDay } from "@/domain/miniDays/miniDays";
import { toHundredths } from "@/domain/money";
import { totalsOf } from "@/domain/payments/balance";
import { typeOf } from "@/domain/shoots/shootTypes";
import { useSurroundings } from "@/hooks/useSurroundings";
import type { RouteProps } from "@/navigation/routes";
import { perform } from "@/store/perform";
import { confirmDelete } from "@/store/questions";
import { dotted } from "@/utils/text";

export function MiniDayScreen({ navigation, route }: RouteProps<"MiniDay">): ReactElement {
  const { id } = route.params;
  const { studio, formats } = useSurroundings();
  const day = studio.miniDay.get(id);
  if (!day) return <GonePage thing="mini-session day" />;
  const { received, remaining } = totalsOf(studio, shootsOfMiniDay(studio, day));

  async function askAndDelete(): Promise<void> {
    if (
      !(await confirmDelete("Delete this day?", "Its open slots go. Shoots that are booked stay."))
    )
      return;
    if (await perform(() => [remove({ id })], "Mini-session day deleted")) navigation.goBack();
  }

  return (
    <ScrollPage
      header={
        <TopBar title="Mini-sessions">
          <EditAndMore
            onEdit={() => navigation.navigate("EditMiniDay", { id })}
            actions={[
              { label: "Delete day", icon: "trash", destroys: true, onPress: askAndDelete },
            ]}
          />
        </TopBar>
      }
    >
      <Stack>
        <Txt variant="heading">{day.title}</Txt>
        <Caption numberOfLines={2}>{dotted(formats.fullDay(day.date), day.location)}</Caption>
      </Stack>
      <MiniDayTiles day={day} />
      <WaitingList day={day}>
        <MiniSlots day={day} />
      </WaitingList>
      <BelowTheFold>
        <TilePair>
          <FigureTile label="Booked" figure={bookedInWords(studio, day)} />
          <FigureTile
            label="Received"
            figure={formats.money(received)}
            note={remaining > 0 ? `${formats.money(remaining)} to come` : undefined}
          />
        </TilePair>
        <RowCard>
          <PlaceRow booking={day} />
          <IconRow
            icon="pricetag"
            title={`${formats.money(toHundredths(day.price))} a slot`}
            detail={dotted(typeOf(studio, day).name, day.package?.name)}
          />
        </RowCard>
        <EarlierVersionsLink id={id} />
      </BelowTheFold>
    </ScrollPage>
  );
}
