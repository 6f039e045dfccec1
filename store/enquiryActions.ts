import { clientNameOf } from "@/domain/clients/clientList";
import { type Edit, remove, together } from "@/domain/edits";
import { shootOfEnquiry, shootsOnDayAskedFor } from "@/domain/enquiries/enquiries";
import { closeAsBooked, closeAsLost, reopen } from "@/domain/enquiries/enquiryEdits";
import { excess, NO_MONEY } from "@/domain/money";
import { balanceOf, paymentsOf } from "@/domain/payments/balance";
import type { Enquiry, Shoot } from "@/domain/records";
import { firstStart } from "@/domain/shoots/shootList";
import { isStillToDo } from "@/domain/shoots/status";
import { cashWarning } from "@/domain/statistics/cash";

import { offerCredit } from "./billingActions";
import { currentFormats } from "./formats";
import { perform } from "./perform";
import { currentStudio } from "./planner";
import { ask } from "./questions";
import { askAboutPayments } from "./shootQuestions";

/** Resolves with whether a shoot has yet to be booked. If it is there already, the enquiry is closed. */
export async function confirmNotYetBooked(enquiry: Enquiry): Promise<boolean> {
  const studio = currentStudio();
  const [shoot] = shootsOnDayAskedFor(studio, enquiry);
  if (!shoot) return true;
  const answer = await ask({
    title: "Is it booked already?",
    message: `${clientNameOf(studio, shoot)} has a shoot at ${currentFormats().time(firstStart(shoot))} that day.`,
    answers: [
      { value: "same", label: "Yes, that is the one" },
      { value: "another", label: "No, book another" },
    ],
  });
  if (answer === "same") await perform(closeAsBooked(enquiry, shoot.id), "Enquiry booked");
  return answer === "another";
}

/** For a postponed shoot this is its cancellation, and asks what that does. */
export async function askAndCloseAsLost(enquiry: Enquiry): Promise<void> {
  const studio = currentStudio();
  const shoot = enquiry.postponedAs && studio.shoot.get(enquiry.shootId);
  if (!shoot) return void (await perform(closeAsLost(enquiry), "Enquiry closed"));
  const paid = excess(balanceOf(studio, shoot).paidAmount, NO_MONEY);
  const refund = await askAboutPayments(shoot.id, paid);
  if (refund && (await perform(together(closeAsLost(enquiry), refund), "Shoot cancelled")))
    await offerCredit(shoot.id);
}

function askAboutBookedShoot(shoot: Shoot): Promise<Edit | undefined> {
  const formats = currentFormats();
  const warning = cashWarning(paymentsOf(currentStudio(), shoot.id), formats);
  return ask<Edit>({
    title: "What happens to the shoot?",
    message: `It is booked for ${formats.fullDay(shoot.date)}.${warning && ` Deleting it takes its payments along.${warning}`}`,
    answers: [
      { value: together(), label: "Keep the shoot" },
      { value: () => [remove(shoot)], label: "Delete the shoot", destroys: true },
    ],
  });
}

export async function askAndReopen(enquiry: Enquiry): Promise<void> {
  const shoot = shootOfEnquiry(currentStudio(), enquiry);
  const along = shoot && isStillToDo(shoot) ? await askAboutBookedShoot(shoot) : together();
  if (along) await perform(together(reopen(enquiry), along), "Enquiry reopened");
}
