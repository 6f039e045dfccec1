import AsyncStorage from "@react-native-async-storage/async-storage";

import { newId } from "@/services/ids";
import { deviceStorage } from "@/services/storage/deviceStorage";

import { createPlanner } from "./createPlanner";

export const planner = createPlanner({
  storage: deviceStorage,
  smallStorage: AsyncStorage,
  now: () => Date.now(),
  newId,
});
