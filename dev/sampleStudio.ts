import type { Envelope } from "@/domain/records";
import { type Day, noonOf } from "@/domain/time";

import { sampleChecklists } from "./sample/checklists";
import { sampleClients } from "./sample/clients";
import { sampleEnquiries } from "./sample/enquiries";
import { sampleInvoices } from "./sample/invoices";
import { kitAround } from "./sample/kit";
import { sampleMessages } from "./sample/messages";
import { sampleMoney } from "./sample/money";
import { placeIn } from "./sample/place";
import { samplePriceList } from "./sample/priceList";
import { sampleSettings } from "./sample/settings";
import { sampleMiniDays, shootsOfSample } from "./sample/shoots";
import { sampleWorkspace } from "./sample/workspace";

/** A believable studio around a given day, in a time zone. The default is the browser tests'. */
export function sampleStudio(today: Day, zone = "Europe/Stockholm"): Envelope[] {
  const kit = kitAround(today, zone);
  const home = placeIn(zone, Number(noonOf(today)));
  const shoots = shootsOfSample(kit, home);
  return [
    ...sampleClients(kit),
    ...samplePriceList(kit),
    ...kit.all("shoot", shoots),
    ...sampleMiniDays(kit),
    ...sampleEnquiries(kit),
    ...sampleMoney(kit),
    ...sampleInvoices(kit),
    ...sampleChecklists(kit, shoots),
    ...sampleMessages(kit),
    ...sampleWorkspace(kit),
    ...sampleSettings(kit, home),
  ];
}
