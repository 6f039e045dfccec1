import type { ReactElement } from "react";

import { RowCard } from "@/components/FlatCard";
import { IconRow } from "@/components/IconRow";
import { GonePage } from "@/components/page/GonePage";
import { ScrollPage } from "@/components/page/ScrollPage";
import { TopBar } from "@/components/page/TopBar";
import { peopleOf } from "@/domain/people/people";
import { useStudio } from "@/hooks/usePlanner";
import type { RouteProps } from "@/navigation/routes";

export function PeopleScreen({ route }: RouteProps<"People">): ReactElement {
  const studio = useStudio();
  const shoot = studio.shoot.get(route.params.id);
  if (!shoot) return <GonePage thing="shoot" />;

  return (
    <ScrollPage header={<TopBar title="People" />}>
      <RowCard>
        {peopleOf(studio, shoot).map(({ id, name, role }) => (
          <IconRow key={id} icon="person" title={name} detail={role} />
        ))}
      </RowCard>
    </ScrollPage>
  );
}
