import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactElement } from "react";

import { usePalette } from "@/hooks/usePalette";
import { ClientEditorScreen } from "@/screens/clients/ClientEditorScreen";
import { ClientScreen } from "@/screens/clients/ClientScreen";
import { EditShootScreen } from "@/screens/shoots/EditShootScreen";
import { NewShootScreen } from "@/screens/shoots/NewShootScreen";
import { ShootScreen } from "@/screens/shoots/ShootScreen";

import { BottomTabs } from "./BottomTabs";
import { links } from "./links";
import type { AppRoutes } from "./routes";
import { editorOptions, navigationThemeFor, pageOptions } from "./stackOptions";

const Pages = createNativeStackNavigator<AppRoutes>();

const AT_TODAY = { routes: [{ name: "Tabs" }] };
const BROWSER_TITLE = { formatter: (): string => "Shutterday" };

export function AppStack({ ignoreOpeningLink }: { ignoreOpeningLink: boolean }): ReactElement {
  const palette = usePalette();
  return (
    <NavigationContainer
      linking={links}
      initialState={ignoreOpeningLink ? AT_TODAY : undefined}
      theme={navigationThemeFor(palette)}
      documentTitle={BROWSER_TITLE}
    >
      <Pages.Navigator screenOptions={pageOptions}>
        <Pages.Screen name="Tabs" component={BottomTabs} />
        <Pages.Screen name="Shoot" component={ShootScreen} />
        <Pages.Screen name="Client" component={ClientScreen} />
        <Pages.Group screenOptions={editorOptions}>
          <Pages.Screen name="NewShoot" component={NewShootScreen} />
          <Pages.Screen name="EditShoot" component={EditShootScreen} />
          <Pages.Screen name="NewClient" component={ClientEditorScreen} />
          <Pages.Screen name="EditClient" component={ClientEditorScreen} />
        </Pages.Group>
      </Pages.Navigator>
    </NavigationContainer>
  );
}
