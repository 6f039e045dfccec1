import { registerRootComponent } from "expo";
import { preventAutoHideAsync } from "expo-splash-screen";

import { Shutterday } from "./App";
import { startApp } from "./store/planner";

void preventAutoHideAsync();
startApp();
registerRootComponent(Shutterday);
