import { renderHook } from "@testing-library/react-native";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler } from "react-native-gesture-handler/jest-utils";

import { useSidewaysSwipe } from "./useSidewaysSwipe";

const worklets = jest.requireMock("react-native-worklets");

afterEach(() => jest.restoreAllMocks());

test.each([
  ["that is let go counts", State.END, -80],
  ["that the system takes over counts for nothing", State.CANCELLED, 0],
])("a swipe %s, and moves while JavaScript is busy", async (_title, ending, distance) => {
  const waiting = [];
  jest.spyOn(worklets, "scheduleOnRN").mockImplementation((...call) => waiting.push(call));
  const [follow, release, onEnd] = [jest.fn(), jest.fn(), jest.fn()];
  const { result } = await renderHook(() => useSidewaysSwipe({ follow, release, onEnd }));
  const { gesture } = result.current;
  // Gesture handler keeps events on the UI thread only for callbacks that are worklets.
  for (const name of ["onActivate", "onUpdate", "onDeactivate"])
    expect(worklets.isWorkletFunction(gesture.config[name])).toBe(true);

  fireGestureHandler(gesture, [
    { state: State.BEGAN },
    { state: State.ACTIVE, translationX: 0 },
    { state: State.ACTIVE, translationX: -80 },
    { state: ending, translationX: -80 },
  ]);
  expect(follow).toHaveBeenLastCalledWith(-80);
  expect(release.mock.calls).toEqual([[distance]]);
  expect(onEnd).not.toHaveBeenCalled();

  for (const [work, ...values] of waiting) work(...values);
  expect(onEnd.mock.calls).toEqual([[distance]]);
});
