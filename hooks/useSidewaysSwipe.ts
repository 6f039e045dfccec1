import { useRef } from "react";
import { usePanGesture } from "react-native-gesture-handler";

interface SwipeHandlers {
  onStart?(): void;
  /** Distances are from where the swipe was recognised, and negative to the left. */
  onMove(distance: number): void;
  onEnd(distance: number): void;
}

interface Swipe {
  gesture: ReturnType<typeof usePanGesture>;
  /** A browser ends a drag with a click on what is under the pointer, which must do nothing. */
  isUnderWay(): boolean;
}

export function useSidewaysSwipe({ onStart, onMove, onEnd }: SwipeHandlers): Swipe {
  const underWay = useRef(false);
  const gesture = usePanGesture({
    // These callbacks set React state and a ref, so they must never be sent to the UI thread.
    disableReanimated: true,
    activeOffsetX: [-12, 12],
    failOffsetY: [-16, 16],
    onActivate: () => {
      underWay.current = true;
      onStart?.();
    },
    onUpdate: ({ translationX }) => onMove(translationX),
    onDeactivate: ({ translationX, canceled }) => {
      // Android's back gesture starts as a swipe, which the system then cancels.
      onEnd(canceled ? 0 : translationX);
      setTimeout(() => (underWay.current = false));
    },
  });
  return { gesture, isUnderWay: () => underWay.current };
}
