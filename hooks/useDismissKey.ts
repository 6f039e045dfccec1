import { useEffect, useEffectEvent } from "react";
import { BackHandler } from "react-native";

/** While the caller is mounted, Android's Back dismisses it and leaves the page where it is. */
export function useDismissKey(onDismiss: () => void): void {
  const dismiss = useEffectEvent(onDismiss);
  useEffect(() => {
    const back = BackHandler.addEventListener("hardwareBackPress", () => {
      dismiss();
      return true;
    });
    return () => back.remove();
  }, []);
}
