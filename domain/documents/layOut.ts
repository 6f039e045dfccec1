import { html, type Markup } from "@/utils/html";
import { dotted } from "@/utils/text";

import type { Formats } from "../formats";
import type { Choice, ClientDocument, Ledger, Line, Passage, Sum, TimetableRow } from "./document";
import type { Paper } from "./paper";
import { styleFor } from "./style";

/** About what a third of the first page holds. */
const COLUMN = { letters: 28, lines: 18 };

function passage({ heading, lead, text }: Passage): Markup {
  return html`<section>
    <h2>${heading}</h2>
    <p><b>${lead}</b></p>
    <p class="prose">${text}</p>
  </section>`;
}

function timetable(rows: TimetableRow[]): Markup {
  const row = ({ when, what, where, isAside }: TimetableRow): Markup =>
    html`<tr class="${isAside && "quiet"}">
      <td class="time">${when}</td>
      <td>${what}</td>
      <td class="quiet">${where}</td>
    </tr>`;
  return html`<table class="lines timetable">
    <thead>
      <tr>
        <th class="time">Time</th>
        <th>What</th>
        <th>${rows.some(({ where }) => where) && "Where"}</th>
      </tr>
    </thead>
    <tbody>
      ${rows.map(row)}
    </tbody>
  </table>`;
}

function choice({ label, detail, amount, terms, points }: Choice, { money }: Formats): Markup {
  return html`<section class="choice">
    <div class="offer">
      <p><b>${label}</b></p>
      <p class="quiet small">${detail}</p>
      <p class="price">${money(amount)}</p>
      <p class="prose small">${terms}</p>
    </div>
    <ul>
      ${points.map((point) => html`<li>${point}</li>`)}
    </ul>
  </section>`;
}

/** Side by side to be compared, unless a narrow column would run off the page. */
function choiceList(choices: Choice[], formats: Formats): Markup {
  const isShort = ({ label, points }: Choice): boolean =>
    label.length <= COLUMN.letters &&
    points.reduce((lines, { length }) => lines + Math.ceil(length / COLUMN.letters), 0) <=
      COLUMN.lines;
  return html`<div
    class="${choices.length > 1 && choices.every(isShort) ? "columns abreast" : "stacked"}"
  >
    ${choices.map((each) => choice(each, formats))}
  </div>`;
}

function lineTable(lines: Line[], { money, decimal }: Formats): Markup {
  const hasUnits = lines.some(({ units }) => units);
  const row = ({ label, description, units, amount }: Line): Markup =>
    html`<tr>
      <td>
        <p>${label}</p>
        <p class="quiet prose small">${description}</p>
      </td>
      ${
        hasUnits &&
        html`<td class="figure">${decimal(units?.quantity ?? 1)}</td>
          <td class="figure">${money(units?.price ?? amount)}</td>`
      }
      <td class="figure">${money(amount)}</td>
    </tr>`;
  return html`<table class="lines">
    <thead>
      <tr>
        <th>Item</th>
        ${
          hasUnits &&
          html`<th class="figure">Quantity</th>
            <th class="figure">Each</th>`
        }
        <th class="figure">Amount</th>
      </tr>
    </thead>
    <tbody>
      ${lines.map(row)}
    </tbody>
  </table>`;
}

function sumTable(sums: Sum[], { money }: Formats): Markup {
  const row = ({ label, amount, isTotal }: Sum): Markup =>
    html`<tr class="${isTotal ? "total" : "quiet"}">
      <td>${label}</td>
      <td class="figure">${money(amount)}</td>
    </tr>`;
  return html`<table class="sums">
    ${sums.map(row)}
  </table>`;
}

function ledger({ heading, entries, sum }: Ledger, { money }: Formats): Markup {
  const row = ({ when, label, remark, amount }: Ledger["entries"][number]): Markup =>
    html`<tr>
      <td>
        <p>${label}</p>
        <p class="quiet small">${dotted(when, remark)}</p>
      </td>
      <td class="figure">${money(amount)}</td>
    </tr>`;
  return html`<section>
    <h2>${heading}</h2>
    <table>
      ${entries.map(row)}
      ${
        sum &&
        entries.length > 1 &&
        html`<tr class="sum">
          <td>${sum.label}</td>
          <td class="figure">${money(sum.amount)}</td>
        </tr>`
      }
    </table>
  </section>`;
}

/** The closing words stay with the last figures, so that they get no page of their own. */
function ending(content: ClientDocument, formats: Formats): Markup {
  const sums = sumTable(content.sums, formats);
  const ledgers = content.ledgers.filter(({ entries }) => entries.length > 0);
  const closing = content.closing.filter(({ lead, text }) => lead || text).map(passage);
  if (ledgers.length === 0) return html`<div class="ending">${sums} ${closing}</div>`;
  return html`${sums}
    <div class="ending">
      <div class="columns">${ledgers.map((each) => ledger(each, formats))}</div>
      ${closing}
    </div>`;
}

/** The document as a page to print. Whatever it says stays text. */
export function layOut(content: ClientDocument, appFormats: Formats, paper: Paper): string {
  const { title, references, sender, recipient, subject, balance } = content;
  // Every amount has its decimals, so that columns line up.
  const formats = { ...appFormats, money: appFormats.exactMoney };
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <title>${dotted(title, recipient?.lead)}</title>
        ${styleFor(paper)}
      </head>
      <body>
        <header>
          <div>
            <p class="sender">${sender.name}</p>
            <p class="quiet prose small">${sender.details}</p>
          </div>
          <div class="figure">
            <h1>${title}</h1>
            ${references.map((reference) => html`<p class="quiet">${reference}</p>`)}
          </div>
        </header>
        <div class="columns">${recipient && passage(recipient)} ${subject && passage(subject)}</div>
        ${
          balance &&
          html`<section class="balance">
            <div>
              <p><b>${balance.label}</b></p>
              <p>${balance.detail}</p>
            </div>
            <p class="figure">${formats.money(balance.amount)}</p>
          </section>`
        }
        ${content.timetable && timetable(content.timetable)}
        ${content.choices && choiceList(content.choices, formats)}
        ${content.lines.length > 0 && lineTable(content.lines, formats)} ${ending(content, formats)}
      </body>
    </html>`.text;
}
