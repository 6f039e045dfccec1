import type { ReactElement } from "react";

import { GonePage } from "@/components/page/GonePage";
import { ScrollPage } from "@/components/page/ScrollPage";
import { TopBar } from "@/components/page/TopBar";
import { ShootBarButtons } from "@/components/shoots/ShootBarButtons";
import { ShootDetails } from "@/components/shoots/ShootDetails";
import { ShootHeading } from "@/components/shoots/ShootHeading";
import { useStudio } from "@/hooks/usePlanner";
import type { RouteProps } from "@/navigation/routes";

export function ShootScreen({ navigation, route }: RouteProps<"Shoot">): ReactElement {
  const shoot = useStudio().shoot.get(route.params.id);
  if (!shoot) return <GonePage thing="shoot" />;

  return (
    <ScrollPage
      header={
        <TopBar title="Shoot">
          <ShootBarButtons
            shoot={shoot}
            onDeleted={() => navigation.isFocused() && navigation.goBack()}
          />
        </TopBar>
      }
    >
      <ShootHeading shoot={shoot} />
      <ShootDetails shoot={shoot} />
    </ScrollPage>
  );
}
