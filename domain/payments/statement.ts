import { html, type Markup } from "@/utils/html";
import { dotted } from "@/utils/text";

import type { Formats } from "../formats";
import { type Hundredths, negated, toHundredths } from "../money";
import type { Shoot } from "../records";
import { settingsOf } from "../settings";
import { shootTitle } from "../shoots/shootTypes";
import { isActive } from "../shoots/status";
import { natureInWords } from "../statistics/cash";
import type { Studio } from "../studio";
import type { Day, Now } from "../time";
import { type Balance, balanceOf, paymentsOf } from "./balance";
import { balanceDueOn, standingOf } from "./due";
import { statementStyle } from "./statementStyle";

interface Verdict {
  title: "Statement" | "Receipt";
  label: string;
  detail: string;
  amount: Hundredths;
}

function verdictOn(
  studio: Studio,
  shoot: Shoot,
  balance: Balance,
  now: Now,
  { money, fullDay }: Formats,
): Verdict {
  const { paidAmount, remaining, overpaid } = balance;
  if (!isActive(shoot))
    return {
      title: "Statement",
      label: "Paid, after any refunds",
      detail: "The booking is cancelled, and nothing more is due.",
      amount: paidAmount,
    };
  if (remaining === 0 && paidAmount === 0)
    return { title: "Statement", label: "Nothing to pay", detail: "", amount: paidAmount };
  if (remaining === 0) {
    return {
      title: "Receipt",
      label: "Paid in full",
      detail: overpaid > 0 ? `This is ${money(overpaid)} more than the price.` : "Thank you.",
      amount: paidAmount,
    };
  }
  const detail = `${standingOf(studio, shoot, now).overdue > 0 ? "Was due" : "Due"} on ${fullDay(balanceDueOn(shoot))}`;
  return { title: "Statement", label: "Balance to pay", detail, amount: remaining };
}

/** A page for the client. It holds no notes, not even a payment's, and no one else's name. */
export function statementOf(
  studio: Studio,
  shoot: Shoot,
  now: Now,
  formats: Formats,
): { title: string; page: string } {
  const { money, shortDay } = formats;
  const { studioName, studioDetails, howToPay } = settingsOf(studio);
  const client = studio.client.get(shoot.clientId);
  const balance = balanceOf(studio, shoot);
  const verdict = verdictOn(studio, shoot, balance, now, formats);
  const asksForMoney = isActive(shoot) && balance.remaining > 0;
  const line = (day: Day, what: string, amount: Hundredths): Markup =>
    html`<tr>
      <td>${shortDay(day)}</td>
      <td>${what}</td>
      <td class="right">${money(amount)}</td>
    </tr>`;

  const page = html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <title>${dotted(verdict.title, client?.name)}</title>
        ${statementStyle}
      </head>
      <body>
        <header>
          <div>
            <p class="studio">${studioName}</p>
            <p class="quiet lines">${studioDetails}</p>
          </div>
          <div class="right">
            <h1>${verdict.title}</h1>
            <p class="quiet">${shortDay(now.today)}</p>
          </div>
        </header>
        <section class="columns">
          ${
            client &&
            html`<div>
              <h2>For</h2>
              <p><b>${client.name}</b></p>
              <p>${client.email}</p>
              <p>${client.phone}</p>
            </div>`
          }
          <div>
            <h2>Booking</h2>
            <p><b>${formats.fullDay(shoot.date)}</b></p>
            <p>${shoot.slots.map(formats.timeSpan).join(", ")}</p>
            <p>${shoot.location}</p>
          </div>
        </section>
        <table>
          <thead>
            <tr>
              <th>Date</th>
              <th>Item</th>
              <th class="right">Amount</th>
            </tr>
          </thead>
          <tbody>
            ${line(shoot.date, dotted(shootTitle(studio, shoot), !isActive(shoot) && "cancelled"), balance.total)}
            ${paymentsOf(studio, shoot.id).map((payment) => line(payment.date, dotted(natureInWords(payment), payment.method), negated(toHundredths(payment.amount))))}
          </tbody>
        </table>
        <section class="balance">
          <div>
            <p><b>${verdict.label}</b></p>
            <p>${verdict.detail}</p>
            ${asksForMoney && balance.depositMissing > 0 && html`<p>${money(balance.depositMissing)} of this is the deposit.</p>`}
          </div>
          <p class="right">${money(verdict.amount)}</p>
        </section>
        ${
          asksForMoney &&
          howToPay &&
          html`<section>
            <h2>How to pay</h2>
            <p class="lines">${howToPay}</p>
          </section>`
        }
      </body>
    </html>`;
  return { title: verdict.title, page: page.text };
}
