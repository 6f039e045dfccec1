import { render, screen, userEvent } from "@testing-library/react-native";

import { App } from "./App";
import { planner } from "./store/planner";

const user = userEvent.setup();
const tap = async (name, role = "button") => user.press(await screen.findByRole(role, { name }));
const type = async (label, text) => user.paste(await screen.findByLabelText(label), text);

test("a shoot is booked, paid in part, and still there after a restart", async () => {
  await planner.open();
  await render(<App />);
  expect(await screen.findByText("No shoots today")).toBeOnTheScreen();

  await tap("New shoot");
  await tap(/^Client,/);
  await type("Search or add a client", "Mara Lind");
  await tap(/^Add “Mara Lind”/);
  await type("Price", "800");
  await type("Deposit", "200");
  await tap("Save");
  await tap("Record payment");
  await tap("Deposit £200", "radio");
  await tap("Save");
  expect(await screen.findByText("£600")).toBeOnTheScreen();

  await screen.unmount();
  await planner.open();
  await render(<App />);
  expect(await screen.findByRole("button", { name: /Mara Lind.*deposit paid/ })).toBeOnTheScreen();
});
