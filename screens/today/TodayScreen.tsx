import type { ReactElement } from "react";

import { DayRows } from "@/components/calendar/DayNotices";
import { FigureTile, TilePair } from "@/components/FigureTile";
import { NothingHere } from "@/components/NothingHere";
import { ScrollPage } from "@/components/page/ScrollPage";
import { TabHeader } from "@/components/page/TabHeader";
import { LightLine } from "@/components/places/LightLine";
import { AddButton } from "@/components/RoundButton";
import { RowSection } from "@/components/Section";
import { BesideShoot } from "@/components/shoots/BesideShoot";
import { ShootRow } from "@/components/shoots/ShootRow";
import { LeavingTonight } from "@/components/today/LeavingTonight";
import { NeedsAttention } from "@/components/today/NeedsAttention";
import { Notices } from "@/components/today/Notices";
import { ReminderStrip } from "@/components/today/ReminderStrip";
import { Schedule } from "@/components/today/Schedule";
import { WelcomeCard } from "@/components/today/WelcomeCard";
import { nextShoots, shootsIn } from "@/domain/shoots/shootList";
import { todayPlanOf } from "@/domain/today/todayPlan";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useNow } from "@/hooks/useClock";
import { useFormats } from "@/hooks/useFormats";
import { useStudio } from "@/hooks/usePlanner";
import { useShootSelection } from "@/hooks/useShootSelection";

export function TodayScreen(): ReactElement {
  const navigation = useAppNavigation();
  const studio = useStudio();
  const formats = useFormats();
  const now = useNow();
  const { today } = now;
  const plan = todayPlanOf(studio, now);
  const first = plan.current ?? plan.rest[0];
  const upcoming = nextShoots(studio, today);
  const selection = useShootSelection((first?.shoot ?? upcoming[0])?.id);
  const { paneId, selectedId, open } = selection;
  const add = (): void => navigation.navigate("NewShoot");

  return (
    <BesideShoot shootId={paneId}>
      <ScrollPage
        header={
          <TabHeader title="Today" eyebrow={formats.weekdayAndDay(today)}>
            <AddButton label="New shoot" onPress={add} />
          </TabHeader>
        }
      >
        <TilePair>
          <FigureTile label="Planned earnings" figure={formats.money(plan.earnings)} />
          <FigureTile label="Travel" figure={`${plan.travelMinutes} min`} />
        </TilePair>
        <ReminderStrip now={now} />
        {first ? (
          <Schedule plan={plan} now={now} selection={selection} notices={<Notices now={now} />} />
        ) : (
          <>
            <Notices now={now} />
            <NothingHere
              icon="camera"
              title="No shoots today"
              sentence="Book one and your day appears here."
              action={{ label: "Add shoot", onPress: add }}
              compact={shootsIn(studio).length > 0}
            />
          </>
        )}
        {!plan.current && <LightLine day={today} bookings={plan.whereabouts} />}
        <DayRows day={today} />
        <LeavingTonight onOpen={open} />
        <NeedsAttention />
        <RowSection title="Upcoming">
          {upcoming.map((shoot) => (
            <ShootRow
              key={shoot.id}
              shoot={shoot}
              selected={shoot.id === selectedId}
              onOpen={open}
            />
          ))}
        </RowSection>
        <WelcomeCard />
      </ScrollPage>
    </BesideShoot>
  );
}
