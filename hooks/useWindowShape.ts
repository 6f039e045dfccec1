import { useWindowDimensions } from "react-native";

const ROOMY_FROM = 350;

/** On a narrow phone, or with large text, columns that stand side by side have to stack. */
export function useCramped(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < ROOMY_FROM;
}
