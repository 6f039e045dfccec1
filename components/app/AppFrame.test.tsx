import { NavigationContainer } from "@react-navigation/native";
import { act, render, screen, userEvent, within } from "@testing-library/react-native";
import { BackHandler } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";

import { confirmDelete } from "@/store/questions";
import { showToast } from "@/store/toasts";

import { MoreActions } from "../ActionsMenu";
import { Sheet } from "../Sheet";
import { AppFrame } from "./AppFrame";
import { DoubleTapGuard } from "./DoubleTapGuard";
import { Look } from "./Look";

const user = userEvent.setup();

test("over a sheet, a question is answered and then undone", async () => {
  await render(
    <GestureHandlerRootView>
      <Look>
        <AppFrame>
          <NavigationContainer>
            <Sheet title="Monday" onClose={() => {}} />
          </NavigationContainer>
        </AppFrame>
      </Look>
    </GestureHandlerRootView>,
  );
  let answer;
  await act(() => void (answer = confirmDelete("Delete time off?", "It can be undone.")));
  await user.press(await screen.findByRole("button", { name: "Delete" }));
  expect(await answer).toBe(true);

  const run = jest.fn();
  await act(() => showToast("Time off deleted", { label: "Undo", run }));
  await user.press(within(screen.getByLabelText("Monday")).getByRole("button", { name: "Undo" }));
  expect(run).toHaveBeenCalledTimes(1);
  expect(screen.queryByText("Time off deleted")).toBeNull();
});

test("Android's Back closes a menu, and goes no further", async () => {
  const listen = jest.spyOn(BackHandler, "addEventListener");
  await render(
    <Look>
      <MoreActions actions={[{ label: "Duplicate", icon: "copy", onPress() {} }]} />
    </Look>,
  );
  listen.mockClear();
  await user.press(screen.getByRole("button", { name: "More actions" }));
  await screen.findByText("Duplicate");
  const handled = await act(() => listen.mock.calls.some(([, onBack]) => onBack()));
  expect(handled).toBe(true);
  expect(screen.queryByText("Duplicate")).toBeNull();
});

test("the guard takes a quick second touch for itself only when it lands on another view", async () => {
  await render(<DoubleTapGuard />);
  const { onStartShouldSetResponderCapture, onTouchEnd } = screen.root.props;
  const [time, beneath] = [{ contains: (view) => view === time }, {}];
  function taken(target, timestamp) {
    const event = { target, nativeEvent: { pageX: 90, pageY: 400, timestamp } };
    const captured = onStartShouldSetResponderCapture(event);
    onTouchEnd(event);
    return captured;
  }
  const outcomes = [taken(time, 0), taken(time, 150), taken(beneath, 300), taken(beneath, 900)];
  expect(outcomes).toEqual([false, false, true, false]);
});
