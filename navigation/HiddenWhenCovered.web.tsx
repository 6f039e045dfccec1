import { useIsFocused } from "@react-navigation/native";
import type { NativeStackNavigationOptions } from "@react-navigation/native-stack";
import type { ReactElement } from "react";

/**
 * Keeps a covered screen laid out. Otherwise the stack sets `display: none`, where a list measures
 * its rows as 0 high and mounts them all.
 */
export const COVERING: NativeStackNavigationOptions = { presentation: "transparentModal" };

/** Takes a covered screen out of sight and out of the keyboard's reach. */
export function HiddenWhenCovered({ children }: { children: ReactElement }): ReactElement {
  const visibility = useIsFocused() ? undefined : "hidden";
  return (
    <div style={{ display: "flex", flexDirection: "column", flex: 1, minHeight: 0, visibility }}>
      {children}
    </div>
  );
}
