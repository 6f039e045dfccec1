import { useRef } from "react";
import { Platform } from "react-native";
import { usePanGesture } from "react-native-gesture-handler";
import { scheduleOnRN } from "react-native-worklets";

/** Distances are from where the swipe was recognised, and negative to the left. */
interface SwipeHandlers {
  /** A worklet, as is `release`: they move the view on the UI thread, however busy JavaScript is. */
  follow(distance: number): void;
  release(distance: number): void;
  onStart?(): void;
  onEnd(distance: number): void;
}

interface Swipe {
  gesture: ReturnType<typeof usePanGesture>;
  /** A browser ends a drag with a click on what is under the pointer, which must do nothing. */
  isUnderWay(): boolean;
}

export function useSidewaysSwipe({ follow, release, onStart, onEnd }: SwipeHandlers): Swipe {
  const underWay = useRef(false);
  function start(): void {
    underWay.current = true;
    onStart?.();
  }
  function end(distance: number): void {
    onEnd(distance);
    setTimeout(() => (underWay.current = false));
  }
  const gesture = usePanGesture({
    // A browser has one thread, so there Reanimated would only make each row dearer.
    disableReanimated: Platform.select({ web: true }),
    activeOffsetX: [-12, 12],
    failOffsetY: [-16, 16],
    onActivate: () => {
      "worklet";
      scheduleOnRN(start);
    },
    onUpdate: ({ translationX }) => {
      "worklet";
      follow(translationX);
    },
    onDeactivate: ({ translationX, canceled }) => {
      "worklet";
      // Android's back gesture starts as a swipe, which the system then cancels.
      const distance = canceled ? 0 : translationX;
      release(distance);
      scheduleOnRN(end, distance);
    },
  });
  return { gesture, isUnderWay: () => underWay.current };
}
