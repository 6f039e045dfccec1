import { render, screen, userEvent } from "@testing-library/react-native";
import { presentContactPickerAsync, requestPermissionsAsync } from "expo-contacts/legacy";
import { Platform } from "react-native";

import { Shutterday } from "./App";
import { planner } from "./store/planner";

const user = userEvent.setup();
const tap = async (name, role = "button") => user.press(await screen.findByRole(role, { name }));
const type = async (label, text) => user.paste(await screen.findByLabelText(label), text);

test("a shoot is booked, paid in part, and still there after a restart", async () => {
  await planner.open();
  await render(<Shutterday />);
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
  await render(<Shutterday />);
  expect(await screen.findByRole("button", { name: /Mara Lind.*deposit paid/ })).toBeOnTheScreen();
});

test("a client or a person comes from the contacts, unless the app may not read them", async () => {
  const phoneNumbers = [
    { label: "work", number: "020 7946 0000" },
    { label: "mobile", number: "07700 900123" },
  ];
  presentContactPickerAsync.mockResolvedValue({ name: "Zoë Hart", phoneNumbers });
  requestPermissionsAsync
    .mockResolvedValueOnce({ granted: false })
    .mockResolvedValue({ granted: true });
  await planner.open();
  await render(<Shutterday />);
  await user.press(await screen.findByText("Clients"));
  await tap("New client");
  if (Platform.OS === "android") {
    await tap("Choose from contacts");
    expect(await screen.findByText(/may not read your contacts/)).toBeOnTheScreen();
  }
  await tap("Choose from contacts");
  expect(screen.getByLabelText("Phone")).toHaveDisplayValue("07700 900123");
  expect(screen.getByLabelText("Notes")).toHaveDisplayValue("Other phone: 020 7946 0000");

  for (const name of ["Save", "Add person", "Choose from contacts", "Save"]) await tap(name);
  expect(await screen.findByRole("button", { name: "Call Zoë Hart" })).toBeOnTheScreen();
});

test("sheets open on top of sheets: time off is taken from a day's sheet", async () => {
  await planner.open();
  await render(<Shutterday />);
  await user.press(await screen.findByText("Calendar"));
  await tap(/day 10 /);
  for (const name of [
    "Take time off",
    /^To,/,
    /day 12 /,
    "Save",
    /^Time off, 10 .* – 12 /,
    "Close",
    "Plan minis",
  ])
    await tap(name);
  expect(await screen.findByRole("heading", { name: "Mini-session day" })).toBeOnTheScreen();
});
