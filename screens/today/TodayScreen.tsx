import type { ReactElement } from "react";

import { DayNotices } from "@/components/calendar/DayNotices";
import { LostDrafts } from "@/components/drafts/DraftOffers";
import { FigureTile, TilePair } from "@/components/FigureTile";
import { NothingHere } from "@/components/NothingHere";
import { ScrollPage } from "@/components/page/ScrollPage";
import { TabHeader } from "@/components/page/TabHeader";
import { AddButton } from "@/components/RoundButton";
import { RowSection, Section } from "@/components/Section";
import { Agenda } from "@/components/shoots/Agenda";
import { BesideShoot } from "@/components/shoots/BesideShoot";
import { ShootRow } from "@/components/shoots/ShootRow";
import { BackupNudge } from "@/components/today/BackupNudge";
import { ConflictNotice } from "@/components/today/ConflictNotice";
import { LeavingTonight } from "@/components/today/LeavingTonight";
import { NeedsAttention } from "@/components/today/NeedsAttention";
import { NextUp } from "@/components/today/NextUp";
import { ShortSection } from "@/components/today/ShortSection";
import { SignedOutNotice } from "@/components/today/SignedOutNotice";
import { UnreadableNotice } from "@/components/today/UnreadableNotice";
import { ReminderRow } from "@/components/workspace/ReminderRow";
import { nextAppointment, planOf } from "@/domain/shoots/schedule";
import { nextShoots, shootsIn } from "@/domain/shoots/shootList";
import { dueReminders } from "@/domain/workspace/reminders";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useTimeOfDay, useToday } from "@/hooks/useClock";
import { useFormats } from "@/hooks/useFormats";
import { useStudio } from "@/hooks/usePlanner";
import { useShootSelection } from "@/hooks/useShootSelection";

export function TodayScreen(): ReactElement {
  const navigation = useAppNavigation();
  const studio = useStudio();
  const formats = useFormats();
  const today = useToday();
  const plan = planOf(studio, today);
  const next = nextAppointment(plan, useTimeOfDay());
  const upcoming = nextShoots(studio, today);
  const { paneId, selectedId, open } = useShootSelection(
    ((next ?? plan.appointments[0])?.shoot ?? upcoming[0])?.id,
  );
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
        <UnreadableNotice />
        <TilePair>
          <FigureTile label="Planned earnings" figure={formats.money(plan.earnings)} />
          <FigureTile label="Travel" figure={`${plan.travelMinutes} min`} />
        </TilePair>
        <SignedOutNotice />
        <ConflictNotice />
        <LostDrafts />
        <DayNotices day={today} />
        <BackupNudge />
        <ShortSection
          title="Reminders"
          items={dueReminders(studio, today)}
          renderRow={(reminder) => <ReminderRow key={reminder.id} reminder={reminder} />}
          onShowAll={() => navigation.navigate("Workspace", { show: "reminders" })}
          most={6}
        />
        {plan.appointments.length > 0 ? (
          <Section title="Schedule">
            <Agenda
              plan={plan}
              isHighlighted={({ shoot, slot }) =>
                selectedId ? shoot.id === selectedId : slot === next?.slot
              }
              footOf={(appointment) => appointment === next && <NextUp {...appointment} />}
              onOpen={open}
            />
          </Section>
        ) : (
          <NothingHere
            icon="camera"
            title="No shoots today"
            sentence="Book one and your day appears here."
            action={{ label: "Add shoot", onPress: add }}
            compact={shootsIn(studio).length > 0}
          />
        )}
        <LeavingTonight onOpen={open} />
        <NeedsAttention onOpen={open} />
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
      </ScrollPage>
    </BesideShoot>
  );
}
