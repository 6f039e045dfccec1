import type { NativeStackNavigationOptions } from "@react-navigation/native-stack";
import type { ReactElement } from "react";

// On phones the navigators put covered screens away by themselves.
export const COVERING: NativeStackNavigationOptions = {};

export const HiddenWhenCovered = ({ children }: { children: ReactElement }): ReactElement =>
  children;
