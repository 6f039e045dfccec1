import type { ReactElement } from "react";

import { RowCard } from "@/components/Card";
import { FigureTile, TilePair } from "@/components/FigureTile";
import { NothingHere } from "@/components/NothingHere";
import { ScrollPage } from "@/components/page/ScrollPage";
import { TabHeader } from "@/components/page/TabHeader";
import { AddButton } from "@/components/RoundButton";
import { Section } from "@/components/Section";
import { Agenda } from "@/components/shoots/Agenda";
import { ShootRow } from "@/components/shoots/ShootRow";
import { UnreadableNotice } from "@/components/today/UnreadableNotice";
import { nextAppointment, planOf } from "@/domain/shoots/schedule";
import { nextShoots } from "@/domain/shoots/shootList";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useTimeOfDay, useToday } from "@/hooks/useClock";
import { useFormats } from "@/hooks/useFormats";
import { useStudio } from "@/hooks/usePlanner";

export function TodayScreen(): ReactElement {
  const navigation = useAppNavigation();
  const studio = useStudio();
  const formats = useFormats();
  const today = useToday();
  const plan = planOf(studio, today);
  const next = nextAppointment(plan, useTimeOfDay());
  const upcoming = nextShoots(studio, today);
  const add = (): void => navigation.navigate("NewShoot");
  const open = (id: string): void => navigation.navigate("Shoot", { id });

  return (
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
      {plan.appointments.length > 0 ? (
        <Section title="Schedule">
          <Agenda plan={plan} isHighlighted={({ slot }) => slot === next?.slot} onOpen={open} />
        </Section>
      ) : (
        <NothingHere
          icon="camera"
          title="No shoots today"
          sentence="Book one and your day appears here."
          action={{ label: "Add shoot", onPress: add }}
          compact={upcoming.length > 0}
        />
      )}
      {upcoming.length > 0 && (
        <Section title="Upcoming">
          <RowCard>
            {upcoming.map((shoot) => (
              <ShootRow key={shoot.id} shoot={shoot} onOpen={open} />
            ))}
          </RowCard>
        </Section>
      )}
    </ScrollPage>
  );
}
