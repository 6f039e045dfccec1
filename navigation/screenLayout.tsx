import type { Route } from "@react-navigation/native";
import type { ReactElement } from "react";

import { WaitingPage } from "@/components/page/WaitingPage";
import type { Studio } from "@/domain/studio";
import { useToday } from "@/hooks/useClock";
import { usePlanner } from "@/hooks/usePlanner";
import { holdsOn } from "@/store/launchCache";

import { CloseWhenDeleted } from "./CloseWhenDeleted";
import { HiddenWhenCovered } from "./HiddenWhenCovered";
import { OnceFetched } from "./laterPages";
import type { AppRoutes } from "./routes";

/** Every other screen comes from `pages`. */
const IN_FIRST_SCRIPT = new Set(["Tabs", "Today", "Shoots", "More"]);

interface ScreenProps {
  route: Route<string>;
  children: ReactElement;
}

function cacheServes({ name, params }: Route<string>, cache: Studio): boolean {
  if (name === "Shoot" || name === "Money" || name === "People")
    return cache.shoot.get((params as AppRoutes["Shoot"]).id) !== undefined;
  return name === "Tabs" || name === "Today" || name === "Shoots";
}

/** No screen is drawn from fewer records than it needs. */
function OnceLoaded({ route, children }: ScreenProps): ReactElement {
  const today = useToday();
  const loaded = usePlanner(
    ({ phase, validity, studio }) =>
      phase === "open" || (holdsOn(validity, today) && cacheServes(route, studio)),
  );
  return loaded ? children : <WaitingPage />;
}

export const screenLayout = ({ route, children }: ScreenProps): ReactElement => (
  <>
    <CloseWhenDeleted route={route} />
    <HiddenWhenCovered>
      <OnceLoaded route={route}>
        {IN_FIRST_SCRIPT.has(route.name) ? children : <OnceFetched>{children}</OnceFetched>}
      </OnceLoaded>
    </HiddenWhenCovered>
  </>
);
