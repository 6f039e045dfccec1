import { type ReactElement, useState } from "react";

import { MoreActions } from "@/components/ActionsMenu";
import { FigureTile, TilePair } from "@/components/FigureTile";
import { RowCard } from "@/components/FlatCard";
import { IconRow } from "@/components/IconRow";
import { LinkButton } from "@/components/LinkButton";
import { MessageSheet } from "@/components/MessageSheet";
import { MiniSlots } from "@/components/miniDays/MiniSlots";
import { GonePage } from "@/components/page/GonePage";
import { ScrollPage } from "@/components/page/ScrollPage";
import { TopBar } from "@/components/page/TopBar";
import { PillButton } from "@/components/PillButton";
import { PlaceRow } from "@/components/places/PlaceRow";
import { Row } from "@/components/Stack";
import { EarlierVersionsLink } from "@/components/sync/EarlierVersionsLink";
import { Txt } from "@/components/Txt";
import { remove } from "@/domain/edits";
import { openTimesOf } from "@/domain/messages";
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
  const [openTimes, setOpenTimes] = useState<string>();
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
          <Row gap="xs">
            <LinkButton
              tight
              label="Edit"
              onPress={() => navigation.navigate("EditMiniDay", { id })}
            />
            <MoreActions
              actions={[
                { label: "Delete day", icon: "trash", destroys: true, onPress: askAndDelete },
              ]}
            />
          </Row>
        </TopBar>
      }
    >
      <Txt variant="heading">{day.title}</Txt>
      <RowCard>
        <IconRow
          icon="calendar"
          title={formats.fullDay(day.date)}
          detail={dotted(
            typeOf(studio, day).name,
            day.package?.name,
            `${formats.money(toHundredths(day.price))} a slot`,
          )}
        />
        <PlaceRow booking={day} />
      </RowCard>
      <TilePair>
        <FigureTile label="Booked" figure={bookedInWords(studio, day)} />
        <FigureTile
          label="Received"
          figure={formats.money(received)}
          note={remaining > 0 ? `${formats.money(remaining)} to come` : undefined}
        />
      </TilePair>
      <PillButton
        main
        label="Share open times"
        onPress={() => setOpenTimes(openTimesOf(studio, day, Date.now(), formats))}
      />
      <MiniSlots day={day} />
      <EarlierVersionsLink id={id} />
      {openTimes && (
        <MessageSheet
          title="Open times"
          message={openTimes}
          onClose={() => setOpenTimes(undefined)}
        />
      )}
    </ScrollPage>
  );
}
