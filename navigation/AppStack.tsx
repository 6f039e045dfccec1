import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactElement } from "react";

import { usePalette } from "@/hooks/usePalette";
import { withdrawQuestion } from "@/store/questions";

import { BottomTabs } from "./BottomTabs";
import { pages } from "./laterPages";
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
        <Pages.Screen name="Shoot" getComponent={() => pages().ShootScreen} />
        <Pages.Screen name="Money" getComponent={() => pages().MoneyScreen} />
        <Pages.Screen name="Invoice" getComponent={() => pages().InvoiceScreen} />
        <Pages.Screen name="People" getComponent={() => pages().PeopleScreen} />
        <Pages.Screen name="Enquiries" getComponent={() => pages().EnquiriesScreen} />
        <Pages.Screen name="Enquiry" getComponent={() => pages().EnquiryScreen} />
        <Pages.Screen name="Client" getComponent={() => pages().ClientScreen} />
        <Pages.Screen name="Messages" getComponent={() => pages().MessagesScreen} />
        <Pages.Screen name="Checklists" getComponent={() => pages().ChecklistsScreen} />
        <Pages.Screen name="ShootChecklist" getComponent={() => pages().ShootChecklistScreen} />
        <Pages.Screen name="Workspace" getComponent={() => pages().WorkspaceScreen} />
        <Pages.Screen name="Invoices" getComponent={() => pages().InvoicesScreen} />
        <Pages.Screen name="Statistics" getComponent={() => pages().StatisticsScreen} />
        <Pages.Screen name="Unpaid" getComponent={() => pages().UnpaidScreen} />
        <Pages.Screen name="Settings" getComponent={() => pages().AppSettingsScreen} />
        <Pages.Screen name="PriceList" getComponent={() => pages().PriceListScreen} />
        <Pages.Screen name="Versions" getComponent={() => pages().VersionsScreen} />
        <Pages.Screen name="Export" getComponent={() => pages().ExportScreen} />
        <Pages.Screen name="RecentlyDeleted" getComponent={() => pages().RecentlyDeletedScreen} />
        <Pages.Screen name="ErrorLog" getComponent={() => pages().ErrorLogScreen} />
        <Pages.Screen name="About" getComponent={() => pages().AboutScreen} />
        <Pages.Screen name="MiniDays" getComponent={() => pages().MiniDaysScreen} />
        <Pages.Screen name="MiniDay" getComponent={() => pages().MiniDayScreen} />
        <Pages.Screen name="Attention" getComponent={() => pages().AttentionScreen} />
        <Pages.Screen name="EditingQueue" getComponent={() => pages().EditingQueueScreen} />
        <Pages.Group screenOptions={editorOptions}>
          <Pages.Screen name="SignIn" getComponent={() => pages().SignInScreen} />
          <Pages.Screen name="DeleteAccount" getComponent={() => pages().DeleteAccountScreen} />
          <Pages.Screen name="NewShoot" getComponent={() => pages().NewShootScreen} />
          <Pages.Screen name="EditShoot" getComponent={() => pages().EditShootScreen} />
          <Pages.Screen name="NewEnquiry" getComponent={() => pages().EnquiryEditorScreen} />
          <Pages.Screen name="EditEnquiry" getComponent={() => pages().EnquiryEditorScreen} />
          <Pages.Screen name="NewInvoice" getComponent={() => pages().NewInvoiceScreen} />
          <Pages.Screen name="NewClient" getComponent={() => pages().ClientEditorScreen} />
          <Pages.Screen name="EditClient" getComponent={() => pages().ClientEditorScreen} />
          <Pages.Screen name="NewTemplate" getComponent={() => pages().TemplateEditorScreen} />
          <Pages.Screen name="EditTemplate" getComponent={() => pages().TemplateEditorScreen} />
          <Pages.Screen
            name="EditShootChecklist"
            getComponent={() => pages().ShootChecklistEditorScreen}
          />
          <Pages.Screen name="NewRunSheet" getComponent={() => pages().PasteRowsScreen} />
          <Pages.Screen name="AddRows" getComponent={() => pages().PasteRowsScreen} />
          <Pages.Screen name="NewMessage" getComponent={() => pages().MessageEditorScreen} />
          <Pages.Screen name="EditMessage" getComponent={() => pages().MessageEditorScreen} />
          <Pages.Screen name="NewNote" getComponent={() => pages().NoteEditorScreen} />
          <Pages.Screen name="EditNote" getComponent={() => pages().NoteEditorScreen} />
          <Pages.Screen name="NewReminder" getComponent={() => pages().ReminderEditorScreen} />
          <Pages.Screen name="EditReminder" getComponent={() => pages().ReminderEditorScreen} />
          <Pages.Screen name="Import" getComponent={() => pages().ImportScreen} />
          <Pages.Screen name="NewMiniDay" getComponent={() => pages().MiniDayEditorScreen} />
          <Pages.Screen name="EditMiniDay" getComponent={() => pages().MiniDayEditorScreen} />
          <Pages.Screen name="NewPackage" getComponent={() => pages().PackageEditorScreen} />
          <Pages.Screen name="EditPackage" getComponent={() => pages().PackageEditorScreen} />
          <Pages.Screen name="StudioDetails" getComponent={() => pages().StudioDetailsScreen} />
          <Pages.Screen name="NewExpense" getComponent={() => pages().ExpenseEditorScreen} />
          <Pages.Screen name="EditExpense" getComponent={() => pages().ExpenseEditorScreen} />
        </Pages.Group>
      </Pages.Navigator>
    </NavigationContainer>
  );
}
