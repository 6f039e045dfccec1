import type { NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";

export type TabRoutes = {
  Today: undefined;
  Calendar: undefined;
  Shoots: undefined;
  Clients: undefined;
};

/** Parameters can come from a link, so a screen checks them before it trusts them. */
export type AppRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Shoot: { id: string };
  NewShoot: { date?: string; clientId?: string; copyOf?: string } | undefined;
  EditShoot: { id: string };
  Client: { id: string };
  NewClient: undefined;
  EditClient: { id: string };
};

export type RouteProps<Name extends keyof AppRoutes> = NativeStackScreenProps<AppRoutes, Name>;
