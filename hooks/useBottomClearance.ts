import { useSafeAreaInsets } from "react-native-safe-area-context";

import { size, space } from "@/constants/theme";

/** Room at the end of a page, so that its last row can scroll clear of the tab bar and a toast. */
export function useBottomClearance(): number {
  return useSafeAreaInsets().bottom + size.tabBar + size.input + space.lg;
}
