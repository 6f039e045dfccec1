import { AxeBuilder } from "@axe-core/playwright";

import { sampleStudio } from "@/dev/sampleStudio";
import { TODAY } from "@/dev/testing/records";
import { SCREENS } from "@/dev/testing/screens";

import { expect, test } from "./support/app";

/** Each sheet and dialog, by its screen and the taps that open it. */
const OVERLAYS = [
  ["/calendar", "Saturday 26 June 2027", "Take time off"],
  ["/shoots/new", "Client"],
  ["/shoots/new", "Date", /choose a month/, /choose a year/],
  ["/shoots/new", "Save", "Make slots", "First start"],
  ["/shoots/sample-shoot-0", "Record payment"],
  ["/shoots/sample-shoot-0", "Attach checklist"],
  ["/shoots/sample-shoot-0", "Share", "Confirmation as text"],
  ["/shoots/sample-shoot-0", "Due dates"],
  ["/shoots/sample-shoot-0", "Cancel shoot", "Cancel, keep the money"],
  ["/shoots/sample-shoot-9", "Mark delivered"],
  ["/notes/new", "Linked shoot"],
  ["/checklists/sample-checklistTemplate-0", "Move Reflector"],
  ["/settings", "Home place"],
  ["/settings/shoot-types", "Newborn"],
];

for (const colorScheme of ["light", "dark"]) {
  test.describe(`in ${colorScheme}`, () => {
    test.use({ colorScheme, reducedMotion: "reduce" });

    for (const [what, visits] of Object.entries({
      screen: SCREENS.map(([path]) => [path]),
      sheet: OVERLAYS,
    })) {
      test(`every ${what} passes axe, and asks for nothing but the app's own files`, async ({
        app,
        page,
        baseURL,
      }) => {
        test.slow();
        const [violations, requests] = [[], []];
        page.on("request", (request) => {
          if (request.method() !== "GET" || !request.url().startsWith(baseURL))
            requests.push(request.url());
        });
        async function examine(place) {
          const found = (await new AxeBuilder({ page }).setLegacyMode().analyze()).violations;
          violations.push(...found.map(({ id, nodes }) => `${place}: ${id} ${nodes[0].html}`));
        }

        await app.open("/today", sampleStudio(TODAY));
        for (const [path, ...taps] of visits) {
          await app.open(path);
          if (taps.length === 0) await examine(path);
          for (const name of taps) await app.tap(name).then(() => examine(name));
        }
        expect({ violations, requests }).toEqual({ violations: [], requests: [] });
      });
    }
  });
}
