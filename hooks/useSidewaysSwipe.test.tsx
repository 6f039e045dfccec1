import { renderHook } from "@testing-library/react-native";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler } from "react-native-gesture-handler/jest-utils";

import { useSidewaysSwipe } from "./useSidewaysSwipe";

test.each([
  ["that is let go counts", State.END, -80],
  ["that the system takes over counts for nothing", State.CANCELLED, 0],
])("a swipe %s", async (_title, ending, distance) => {
  const onEnd = jest.fn();
  const { result } = await renderHook(() => useSidewaysSwipe({ onMove() {}, onEnd }));
  fireGestureHandler(result.current.gesture, [
    { state: State.BEGAN },
    { state: State.ACTIVE, translationX: -80 },
    { state: ending, translationX: -80 },
  ]);
  expect(onEnd.mock.calls).toEqual([[distance]]);
});
