import { createContext, type ReactElement, type ReactNode } from "react";
import { useWindowDimensions } from "react-native";

/** What a row needs for its icon, words and value, with text at its usual size. */
const NARROWEST_ROW = 280;
/** A tablet's list may be a pane beside a shoot, so it counts as a phone's. */
const PHONE_WIDTH = 400;

/** Whether the user's text size leaves a row room for its words alone. */
export const LargeText = createContext(false);

export function LargeTextProvider({ children }: { children: ReactNode }): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const large = Math.min(width, PHONE_WIDTH) / fontScale < NARROWEST_ROW;
  return <LargeText value={large}>{children}</LargeText>;
}
