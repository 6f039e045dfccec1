import AsyncStorage from "@react-native-async-storage/async-storage";

import { SERVER_URL } from "@/constants/server";
import type { Studio } from "@/domain/studio";
import { appNavigator } from "@/navigation/routes";
import { newId } from "@/services/ids";
import { deviceStorage } from "@/services/storage/deviceStorage";
import { secrets } from "@/services/storage/secrets";
import { queueAcrossTabs } from "@/services/sync/otherTabs";
import { presence } from "@/services/sync/presence";
import { createSyncApi } from "@/services/sync/syncApi";

import { createPlanner } from "./createPlanner";
import { errorLog } from "./errors";
import { createAccount } from "./sync/createAccount";
import { createAutoSync } from "./sync/createAutoSync";
import { createIssuer } from "./sync/createIssuer";
import { createSync, type SyncServices } from "./sync/createSync";
import { showToast } from "./toasts";
import { prepareToday } from "./warmUp";

const TOAST_LINKS = { SignIn: "Sign in", Versions: "Compare" };

const isOffline = (): boolean => !presence.getState().online;

export const services: SyncServices = {
  storage: deviceStorage,
  smallStorage: AsyncStorage,
  secrets,
  api: createSyncApi(SERVER_URL),
  exclusively: queueAcrossTabs("sync"),
  now: () => Date.now(),
  newId,
  prepare: prepareToday,
};

export const planner = createPlanner(services);
export const currentStudio = (): Studio => planner.state.getState().studio;
export const sync = createSync(planner, services);
export const account = createAccount(planner, sync, services);
export const autoSync = createAutoSync(planner, sync, {
  tell: (message, screen) =>
    showToast(
      message,
      screen && { label: TOAST_LINKS[screen], run: () => appNavigator.navigate(screen) },
    ),
  log: errorLog,
  isOffline,
});
export const issuer = createIssuer(planner, sync, {
  ...services,
  inTurn: queueAcrossTabs("invoices"),
  isOffline,
  log: errorLog,
});
