import { registerRootComponent } from "expo";
import { preventAutoHideAsync } from "expo-splash-screen";

import { App } from "./App";
import { planner } from "./store/planner";

void preventAutoHideAsync();
void planner.open();
registerRootComponent(App);
