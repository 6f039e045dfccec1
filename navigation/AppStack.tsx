import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactElement } from "react";

import { usePalette } from "@/hooks/usePalette";
import { ChecklistsScreen } from "@/screens/checklists/ChecklistsScreen";
import { ShootChecklistEditorScreen } from "@/screens/checklists/ShootChecklistEditorScreen";
import { ShootChecklistScreen } from "@/screens/checklists/ShootChecklistScreen";
import { TemplateEditorScreen } from "@/screens/checklists/TemplateEditorScreen";
import { ClientEditorScreen } from "@/screens/clients/ClientEditorScreen";
import { ClientScreen } from "@/screens/clients/ClientScreen";
import { EnquiriesScreen } from "@/screens/enquiries/EnquiriesScreen";
import { EnquiryEditorScreen } from "@/screens/enquiries/EnquiryEditorScreen";
import { EnquiryScreen } from "@/screens/enquiries/EnquiryScreen";
import { AttentionScreen } from "@/screens/followUp/AttentionScreen";
import { EditingQueueScreen } from "@/screens/followUp/EditingQueueScreen";
import { InvoiceScreen } from "@/screens/invoices/InvoiceScreen";
import { InvoicesScreen } from "@/screens/invoices/InvoicesScreen";
import { NewInvoiceScreen } from "@/screens/invoices/NewInvoiceScreen";
import { MessageEditorScreen } from "@/screens/messages/MessageEditorScreen";
import { MessagesScreen } from "@/screens/messages/MessagesScreen";
import { MiniDayEditorScreen } from "@/screens/miniDays/MiniDayEditorScreen";
import { MiniDayScreen } from "@/screens/miniDays/MiniDayScreen";
import { MiniDaysScreen } from "@/screens/miniDays/MiniDaysScreen";
import { PeopleScreen } from "@/screens/people/PeopleScreen";
import { PackageEditorScreen } from "@/screens/priceList/PackageEditorScreen";
import { PriceListScreen } from "@/screens/priceList/PriceListScreen";
import { PasteRowsScreen } from "@/screens/runSheets/PasteRowsScreen";
import { AboutScreen } from "@/screens/settings/AboutScreen";
import { AppSettingsScreen } from "@/screens/settings/AppSettingsScreen";
import { ErrorLogScreen } from "@/screens/settings/ErrorLogScreen";
import { RecentlyDeletedScreen } from "@/screens/settings/RecentlyDeletedScreen";
import { StudioDetailsScreen } from "@/screens/settings/StudioDetailsScreen";
import { EditShootScreen } from "@/screens/shoots/EditShootScreen";
import { MoneyScreen } from "@/screens/shoots/MoneyScreen";
import { NewShootScreen } from "@/screens/shoots/NewShootScreen";
import { ShootScreen } from "@/screens/shoots/ShootScreen";
import { ExpenseEditorScreen } from "@/screens/statistics/ExpenseEditorScreen";
import { StatisticsScreen } from "@/screens/statistics/StatisticsScreen";
import { UnpaidScreen } from "@/screens/statistics/UnpaidScreen";
import { DeleteAccountScreen } from "@/screens/sync/DeleteAccountScreen";
import { SignInScreen } from "@/screens/sync/SignInScreen";
import { VersionsScreen } from "@/screens/sync/VersionsScreen";
import { ExportScreen } from "@/screens/transfer/ExportScreen";
import { ImportScreen } from "@/screens/transfer/ImportScreen";
import { NoteEditorScreen } from "@/screens/workspace/NoteEditorScreen";
import { ReminderEditorScreen } from "@/screens/workspace/ReminderEditorScreen";
import { WorkspaceScreen } from "@/screens/workspace/WorkspaceScreen";
import { withdrawQuestion } from "@/store/questions";

import { BottomTabs } from "./BottomTabs";
import { links } from "./links";
import { appNavigator, type AppRoutes } from "./routes";
import { screenLayout } from "./screenLayout";
import { editorOptions, navigationThemeFor, pageOptions } from "./stackOptions";

const Pages = createNativeStackNavigator<AppRoutes>();

const AT_TODAY = { routes: [{ name: "Tabs" }] };
const BROWSER_TITLE = { formatter: (): string => "Shutterday" };

export function AppStack({ ignoreOpeningLink }: { ignoreOpeningLink: boolean }): ReactElement {
  const palette = usePalette();
  return (
    <NavigationContainer
      ref={appNavigator}
      linking={links}
      onStateChange={withdrawQuestion}
      initialState={ignoreOpeningLink ? AT_TODAY : undefined}
      theme={navigationThemeFor(palette)}
      documentTitle={BROWSER_TITLE}
    >
      <Pages.Navigator screenOptions={pageOptions} screenLayout={screenLayout}>
        <Pages.Screen name="Tabs" component={BottomTabs} />
        <Pages.Screen name="Shoot" component={ShootScreen} />
        <Pages.Screen name="Money" component={MoneyScreen} />
        <Pages.Screen name="Invoice" component={InvoiceScreen} />
        <Pages.Screen name="People" component={PeopleScreen} />
        <Pages.Screen name="Enquiries" component={EnquiriesScreen} />
        <Pages.Screen name="Enquiry" component={EnquiryScreen} />
        <Pages.Screen name="Client" component={ClientScreen} />
        <Pages.Screen name="Messages" component={MessagesScreen} />
        <Pages.Screen name="Checklists" component={ChecklistsScreen} />
        <Pages.Screen name="ShootChecklist" component={ShootChecklistScreen} />
        <Pages.Screen name="Workspace" component={WorkspaceScreen} />
        <Pages.Screen name="Invoices" component={InvoicesScreen} />
        <Pages.Screen name="Statistics" component={StatisticsScreen} />
        <Pages.Screen name="Unpaid" component={UnpaidScreen} />
        <Pages.Screen name="Settings" component={AppSettingsScreen} />
        <Pages.Screen name="PriceList" component={PriceListScreen} />
        <Pages.Screen name="Versions" component={VersionsScreen} />
        <Pages.Screen name="Export" component={ExportScreen} />
        <Pages.Screen name="RecentlyDeleted" component={RecentlyDeletedScreen} />
        <Pages.Screen name="ErrorLog" component={ErrorLogScreen} />
        <Pages.Screen name="About" component={AboutScreen} />
        <Pages.Screen name="MiniDays" component={MiniDaysScreen} />
        <Pages.Screen name="MiniDay" component={MiniDayScreen} />
        <Pages.Screen name="Attention" component={AttentionScreen} />
        <Pages.Screen name="EditingQueue" component={EditingQueueScreen} />
        <Pages.Group screenOptions={editorOptions}>
          <Pages.Screen name="SignIn" component={SignInScreen} />
          <Pages.Screen name="DeleteAccount" component={DeleteAccountScreen} />
          <Pages.Screen name="NewShoot" component={NewShootScreen} />
          <Pages.Screen name="EditShoot" component={EditShootScreen} />
          <Pages.Screen name="NewEnquiry" component={EnquiryEditorScreen} />
          <Pages.Screen name="EditEnquiry" component={EnquiryEditorScreen} />
          <Pages.Screen name="NewInvoice" component={NewInvoiceScreen} />
          <Pages.Screen name="NewClient" component={ClientEditorScreen} />
          <Pages.Screen name="EditClient" component={ClientEditorScreen} />
          <Pages.Screen name="NewTemplate" component={TemplateEditorScreen} />
          <Pages.Screen name="EditTemplate" component={TemplateEditorScreen} />
          <Pages.Screen name="EditShootChecklist" component={ShootChecklistEditorScreen} />
          <Pages.Screen name="NewRunSheet" component={PasteRowsScreen} />
          <Pages.Screen name="AddRows" component={PasteRowsScreen} />
          <Pages.Screen name="NewMessage" component={MessageEditorScreen} />
          <Pages.Screen name="EditMessage" component={MessageEditorScreen} />
          <Pages.Screen name="NewNote" component={NoteEditorScreen} />
          <Pages.Screen name="EditNote" component={NoteEditorScreen} />
          <Pages.Screen name="NewReminder" component={ReminderEditorScreen} />
          <Pages.Screen name="EditReminder" component={ReminderEditorScreen} />
          <Pages.Screen name="Import" component={ImportScreen} />
          <Pages.Screen name="NewMiniDay" component={MiniDayEditorScreen} />
          <Pages.Screen name="EditMiniDay" component={MiniDayEditorScreen} />
          <Pages.Screen name="NewPackage" component={PackageEditorScreen} />
          <Pages.Screen name="EditPackage" component={PackageEditorScreen} />
          <Pages.Screen name="StudioDetails" component={StudioDetailsScreen} />
          <Pages.Screen name="NewExpense" component={ExpenseEditorScreen} />
          <Pages.Screen name="EditExpense" component={ExpenseEditorScreen} />
        </Pages.Group>
      </Pages.Navigator>
    </NavigationContainer>
  );
}
