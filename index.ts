import { registerRootComponent } from "expo";
import { preventAutoHideAsync } from "expo-splash-screen";

import { Shutterday } from "./App";
import { startApp } from "./store/launch";

void preventAutoHideAsync();
startApp();
registerRootComponent(Shutterday);
