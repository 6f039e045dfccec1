import { sampleStudio } from "@/dev/sampleStudio";
import { TODAY } from "@/dev/testing/records";
import { SCREENS } from "@/dev/testing/screens";
import { inRuns } from "@/utils/collections";

import { expect, test } from "./support/app";
import { COLOUR_RULES, violationsOn } from "./support/axe";

/** Each sheet and dialog, by its screen and the taps that open it. */
const OVERLAYS = [
  ["/calendar", "Saturday 26 June 2027", "Take time off"],
  ["/shoots/new", "Client"],
  ["/shoots/new", "Date", /choose a month/, /choose a year/],
  ["/shoots/new", "Save", "Make slots", "First start"],
  ["/shoots/sample-shoot-0", "Record payment"],
  ["/shoots/sample-shoot-0", "Add to plan", "Attach checklist"],
  ["/shoots/sample-shoot-0", "Rosendal Garden"],
  ["/shoots/sample-shoot-0", "Share"],
  ["/shoots/sample-shoot-4", "Message", "History"],
  ["/shoots/sample-shoot-0/money", "More actions", "Due dates"],
  ["/shoots/sample-shoot-6/money", "Add extra or discount"],
  ["/shoots/sample-shoot-0", "More actions", "Cancel shoot", "Cancel, keep the money"],
  ["/shoots/sample-shoot-9", "Mark delivered"],
  ["/notes/new", "Linked shoot"],
  ["/checklists/sample-checklistTemplate-0", "Move Reflector"],
  ["/shoot-checklists/sample-shootChecklist-2", "Move later"],
  ["/shoot-checklists/sample-shootChecklist-2", "Share", "As text"],
  ["/settings", "Home place"],
  ["/settings/shoot-types", "Newborn", "Checklists for new bookings"],
  ["/checklists/sample-checklistTemplate-2", "Day of Scout the venue"],
  ["/today", /more reminders/, "Say what to wear"],
  ["/enquiries/sample-enquiry-0", "Quote"],
  ["/enquiries/sample-enquiry-0", "Later"],
  ["/mini-sessions/sample-miniDay-0", "Actions for Eva Berg", "Move"],
  ["/mini-sessions/sample-miniDay-0", "Actions for Eva Berg", "Swap"],
  ["/mini-sessions/sample-miniDay-0", "09:30–09:50"],
  ["/mini-sessions/sample-miniDay-0", "Message"],
  ["/shoots/sample-shoot-4/people", "Nora Quist"],
  ["/shoots/sample-shoot-4/money", "Add instalment"],
  ["/shoots/sample-shoot-4/money", "More actions", "Record refund"],
  ["/shoots/sample-shoot-4/money", "More actions", "Tax"],
  ["/shoots/sample-shoot-4/new-invoice", "New series"],
  ["/clients/sample-client-0", "More actions", "Merge clients"],
  ["/statistics", "Cash"],
];

const INKS = { light: "rgb(26, 26, 26)", dark: "rgb(255, 255, 255)" };

const VISITS = [...SCREENS.map(([path]) => [path]), ...OVERLAYS];

test.use({ reducedMotion: "reduce" });
// Each part opens the app many times.
test.slow();

inRuns(VISITS, 9).forEach((visits, part) =>
  test(`screens and sheets, part ${part + 1}, pass axe in light and dark, and ask for nothing but the app's own files`, async ({
    app,
    page,
    baseURL,
  }) => {
    const [violations, requests] = [[], []];
    page.on("request", (request) => {
      if (request.method() !== "GET" || !request.url().startsWith(baseURL))
        requests.push(request.url());
    });
    const schemes = ["light", "dark"];
    async function examine(place) {
      for (const colorScheme of schemes) {
        await page.emulateMedia({ colorScheme });
        await expect(page.getByRole("heading").first()).toHaveCSS("color", INKS[colorScheme]);
        const found = await violationsOn(page, colorScheme === "dark" ? COLOUR_RULES : {});
        violations.push(...found.map((violation) => `${place} in ${colorScheme}: ${violation}`));
      }
      // The next place starts in the scheme that is on, which spares drawing it a third time.
      schemes.reverse();
    }

    for (const [position, [path, ...taps]] of visits.entries()) {
      await app.open(path, position === 0 ? sampleStudio(TODAY) : []);
      if (taps.length === 0) await examine(path);
      for (const name of taps) await app.tap(name).then(() => examine(name));
    }
    expect({ violations, requests }).toEqual({ violations: [], requests: [] });
  }),
);
