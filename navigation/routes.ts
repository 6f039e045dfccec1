import { createNavigationContainerRef, type NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";

export type TabRoutes = {
  Today: undefined;
  /** The id of time off, whose first day opens. */
  Calendar: { off?: string } | undefined;
  Shoots: undefined;
  Clients: undefined;
  More: undefined;
};

/** Parameters can come from a link, so a screen checks them before it trusts them. */
export type AppRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Shoot: { id: string };
  NewShoot: { date?: string; clientId?: string; copyOf?: string; enquiryId?: string } | undefined;
  /** With `rebook`, a postponed shoot opens as it would be restored. */
  EditShoot: { id: string; rebook?: "yes" };
  Money: { id: string };
  People: { id: string };
  Invoice: { id: string };
  /** The id is the shoot's. */
  NewInvoice: { id: string; replaces?: string };
  Enquiries: { search?: string } | undefined;
  Enquiry: { id: string };
  NewEnquiry: { date?: string; clientId?: string; miniDayId?: string } | undefined;
  EditEnquiry: { id: string };
  Client: { id: string };
  NewClient: undefined;
  EditClient: { id: string };
  Checklists: undefined;
  NewTemplate: undefined;
  EditTemplate: { id: string };
  ShootChecklist: { id: string };
  EditShootChecklist: { id: string };
  AddRows: { id: string };
  /** The id is the shoot's. */
  NewRunSheet: { id: string };
  Workspace: undefined;
  NewNote: { shootId?: string } | undefined;
  EditNote: { id: string };
  NewReminder: { shootId?: string } | undefined;
  EditReminder: { id: string };
  Invoices: undefined;
  Statistics: undefined;
  Unpaid: { before?: string } | undefined;
  Settings: undefined;
  Messages: undefined;
  NewMessage: undefined;
  EditMessage: { id: string };
  PriceList: undefined;
  NewPackage: { typeId?: string } | undefined;
  EditPackage: { id: string };
  SignIn: undefined;
  Versions: { id?: string } | undefined;
  Import: undefined;
  Export: undefined;
  RecentlyDeleted: undefined;
  ErrorLog: undefined;
  About: undefined;
  DeleteAccount: undefined;
  MiniDays: undefined;
  MiniDay: { id: string };
  NewMiniDay: { date?: string } | undefined;
  EditMiniDay: { id: string };
  Attention: { about?: string } | undefined;
  EditingQueue: undefined;
  StudioDetails: undefined;
  NewExpense: { shootId?: string } | undefined;
  EditExpense: { id: string };
};

/** The stores' listings link to these, so they must not change. */
export const PUBLIC_PATHS = { About: "privacy", DeleteAccount: "delete-account" };

export type RouteProps<Name extends keyof AppRoutes> = NativeStackScreenProps<AppRoutes, Name>;

/** For what lies outside the screens, such as a toast's button. */
export const appNavigator = createNavigationContainerRef<AppRoutes>();
