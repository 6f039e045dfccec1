import { registerRootComponent } from "expo";
import { preventAutoHideAsync } from "expo-splash-screen";

import { Shutterday } from "./App";
import { keepWebAppCurrent } from "./navigation/webVersions";
import { startApp } from "./store/launch";

void preventAutoHideAsync();
startApp();
keepWebAppCurrent();
registerRootComponent(Shutterday);
