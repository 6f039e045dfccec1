import { useIsFocused } from "@react-navigation/native";
import type { NativeStackNavigationOptions } from "@react-navigation/native-stack";
import type { ReactElement } from "react";

/**
 * Keeps a covered screen laid out. Otherwise the stack sets `display: none`, where a list measures
 * its rows as 0 high and mounts them all.
 */
export const COVERING: NativeStackNavigationOptions = { presentation: "transparentModal" };

// Contained, so that a change on one screen lays out no other.
const SHOWN = {
  display: "flex",
  flexDirection: "column",
  flex: 1,
  minHeight: 0,
  contain: "strict",
} as const;

// Every view inherits `visibility`, so it has the whole screen styled anew. Safari 17 knows no other way.
const HIDDEN = CSS.supports("content-visibility", "hidden")
  ? ({ ...SHOWN, contentVisibility: "hidden" } as const)
  : ({ ...SHOWN, visibility: "hidden" } as const);

/** Takes a covered screen out of sight and out of the keyboard's reach. */
export function HiddenWhenCovered({ children }: { children: ReactElement }): ReactElement {
  return <div style={useIsFocused() ? SHOWN : HIDDEN}>{children}</div>;
}
