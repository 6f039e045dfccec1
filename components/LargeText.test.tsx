import { render, screen, userEvent } from "@testing-library/react-native";
import { Dimensions } from "react-native";

import { IconRow } from "./IconRow";
import { LargeTextProvider } from "./LargeText";
import { PillButton } from "./PillButton";

function show(element, { width = 390, fontScale }) {
  Dimensions.set({ window: { width, height: 844, scale: 3, fontScale } });
  return render(<LargeTextProvider>{element}</LargeTextProvider>);
}

test.each([
  [320, 1, { lines: 2, valueUnderTitle: false }],
  [390, 1.3, { lines: 2, valueUnderTitle: false }],
  [320, 1.3, { lines: 4, valueUnderTitle: true }],
  [390, 2, { lines: 4, valueUnderTitle: true }],
  [1180, 2, { lines: 4, valueUnderTitle: true }],
])("a row %i wide with text at %d times has %j", async (width, fontScale, layout) => {
  await show(<IconRow icon="car" title="Travel" value="20 min" onPress={jest.fn()} />, {
    width,
    fontScale,
  });
  const [title, value] = [screen.getByText("Travel"), screen.getByText("20 min")];
  expect({
    lines: title.props.numberOfLines,
    valueUnderTitle: value.parent === title.parent,
  }).toEqual(layout);
});

test.each([
  [false, 1],
  [true, 0],
])("a large button wraps, and with disabled %s takes %i press", async (disabled, presses) => {
  const [label, onPress] = ["Cancel, keep the money", jest.fn()];
  await show(<PillButton {...{ label, disabled, onPress }} />, { fontScale: 2 });
  expect(screen.getByText(label).props.numberOfLines).toBeUndefined();
  await userEvent.press(screen.getByRole("button", { name: label }));
  expect(onPress).toHaveBeenCalledTimes(presses);
});
