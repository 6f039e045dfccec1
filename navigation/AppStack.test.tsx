import { render, screen } from "@testing-library/react-native";
import { Linking } from "react-native";

import { Shutterday } from "@/App";
import { sampleStudio } from "@/dev/sampleStudio";
import { asRow } from "@/dev/testing/device";
import { SCREENS } from "@/dev/testing/screens";
import { dayAt } from "@/domain/time";
import { deviceStorage } from "@/services/storage/deviceStorage";
import { planner } from "@/store/planner";

import { links } from "./links";

beforeAll(async () => {
  const rows = sampleStudio(dayAt(new Date())).map(asRow);
  await deviceStorage.transact((transaction) => transaction.write(rows));
  await planner.open();
});

test("every route is in the list of screens that the tests visit", () => {
  const { Tabs, ...pages } = links.config.screens;
  expect(SCREENS).toHaveLength(Object.keys({ ...Tabs.screens, ...pages }).length);
});

// It shares its route with other checklists.
const RUN_SHEET = ["/shoot-checklists/sample-shootChecklist-2", "Run sheet"];

test.each([...SCREENS, RUN_SHEET])("shutterday:/%s opens %s", async (path, heading) => {
  jest.spyOn(Linking, "getInitialURL").mockResolvedValue(`shutterday:/${path}`);
  await render(<Shutterday />);
  expect(await screen.findByRole("heading", { name: heading })).toBeOnTheScreen();
  expect(screen.queryByText(/isn't here/)).toBeNull();
});
