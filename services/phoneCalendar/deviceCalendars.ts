// The library's main entry throws in Expo Go.
import * as ExpoCalendar from "expo-calendar/legacy";
import { Platform } from "react-native";

import { type Calendars, createCalendars } from "./createCalendars";

/** Undefined where there are none to reach. */
export const deviceCalendars: Calendars | undefined = createCalendars(ExpoCalendar, Platform);
