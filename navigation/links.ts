import type { LinkingOptions } from "@react-navigation/native";
import { createURL } from "expo-linking";

import type { AppRoutes } from "./routes";

export const links: LinkingOptions<AppRoutes> = {
  prefixes: [createURL("/"), "shutterday://"],
  config: {
    // Puts the tabs under any page that a link opens, so that it has a way back.
    initialRouteName: "Tabs",
    screens: {
      Tabs: {
        screens: {
          Today: "today",
          Calendar: "calendar",
          Shoots: "shoots",
          Clients: "clients",
          More: "more",
        },
      },
      NewShoot: "shoots/new",
      Shoot: "shoots/:id",
      EditShoot: "shoots/:id/edit",
      Money: "shoots/:id/money",
      People: "shoots/:id/people",
      NewClient: "clients/new",
      Client: "clients/:id",
      EditClient: "clients/:id/edit",
      Checklists: "checklists",
      NewTemplate: "checklists/new",
      EditTemplate: "checklists/:id",
      ShootChecklist: "shoot-checklists/:id",
      EditShootChecklist: "shoot-checklists/:id/edit",
      AddRows: "shoot-checklists/:id/add",
      NewRunSheet: "shoots/:id/new-run-sheet",
      Workspace: "workspace",
      NewNote: "notes/new",
      EditNote: "notes/:id",
      NewReminder: "reminders/new",
      EditReminder: "reminders/:id",
      Statistics: "statistics",
      Unpaid: "statistics/unpaid",
      Settings: "settings",
      SignIn: "settings/sign-in",
      Versions: "earlier-versions",
      PriceList: { path: "price-list", alias: ["settings/shoot-types"] },
      NewPackage: "packages/new",
      EditPackage: "packages/:id",
      Import: "import",
      Export: "export",
      RecentlyDeleted: "settings/recently-deleted",
      ErrorLog: "settings/error-log",
      MiniDays: "mini-sessions",
      MiniDay: "mini-sessions/:id",
      NewMiniDay: "mini-sessions/new",
      EditMiniDay: "mini-sessions/:id/edit",
      Attention: "needs-attention",
      EditingQueue: "editing-queue",
      StudioDetails: "settings/studio",
      NewExpense: "expenses/new",
      EditExpense: "expenses/:id",
    },
  },
};
