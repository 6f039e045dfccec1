import { useWindowDimensions } from "react-native";

const ROOMY_FROM = 350;
const TWO_PANES_FROM = { width: 840, height: 520 };

/** On a narrow phone, or with large text, columns that stand side by side have to stack. */
export function useCramped(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < ROOMY_FROM;
}

/** A tablet in landscape. A phone on its side is wide too, but too low. */
export function useTwoPanes(): boolean {
  const { width, height } = useWindowDimensions();
  return width > height && width >= TWO_PANES_FROM.width && height >= TWO_PANES_FROM.height;
}
