import { html, type Markup } from "@/utils/html";

import type { Paper } from "./paper";

/** Paper is white in either appearance, so these colours are the documents' own. */
export const styleFor = (paper: Paper): Markup =>
  html`<style>
    @page {
      size: ${paper.name};
      margin: 50pt;
      @bottom-right {
        content: counter(page) " / " counter(pages);
        color: #666;
        font: 8pt sans-serif;
      }
    }
    body {
      margin: 0;
      color: #1a1a1a;
      font:
        10pt/1.35 -apple-system,
        Roboto,
        "Helvetica Neue",
        Arial,
        sans-serif;
      overflow-wrap: anywhere;
      -webkit-print-color-adjust: exact;
      print-color-adjust: exact;
    }
    h1,
    h2,
    p {
      margin: 0;
    }
    h1 {
      font-size: 22pt;
      font-weight: 300;
      line-height: 1.2;
    }
    h2,
    th {
      padding-bottom: 3pt;
      color: #8a6600;
      font-size: 7.5pt;
      letter-spacing: 0.1em;
      text-align: left;
      text-transform: uppercase;
    }
    header,
    .columns,
    .balance {
      display: flex;
      justify-content: space-between;
      gap: 28pt;
    }
    header {
      align-items: baseline;
      padding-bottom: 12pt;
      border-bottom: 1.5pt solid #e8b930;
    }
    section,
    .lines {
      margin-top: 20pt;
    }
    section,
    tr,
    .ending,
    .sums {
      break-inside: avoid;
    }
    table {
      width: 100%;
      border-collapse: collapse;
    }
    th,
    td {
      padding: 4pt 0;
      border-bottom: 0.5pt solid #d8d8dc;
      vertical-align: top;
    }
    .columns > section {
      flex: 1;
    }
    .sender {
      font-size: 15pt;
      font-weight: 700;
    }
    .prose {
      white-space: pre-line;
    }
    .quiet {
      color: #666;
    }
    .small {
      font-size: 9pt;
    }
    .figure {
      text-align: right;
      white-space: nowrap;
      font-variant-numeric: tabular-nums;
    }
    table .figure {
      width: 1%;
      padding-left: 20pt;
    }
    .stacked ul {
      columns: 2;
    }
    .abreast {
      gap: 12pt;
    }
    .choice {
      break-inside: auto;
    }
    .choice ul {
      margin: 0;
      padding: 0;
      list-style: none;
    }
    .choice li {
      padding: 3pt 12pt;
      border-bottom: 0.5pt solid #d8d8dc;
      break-inside: avoid;
    }
    .offer {
      margin-bottom: 4pt;
      padding: 11pt 12pt;
      border-radius: 10pt;
      background: #fbf6e8;
      break-inside: avoid;
      break-after: avoid;
    }
    .price {
      margin: 4pt 0;
      font-size: 16pt;
      font-weight: 700;
    }
    .timetable td {
      padding-right: 14pt;
    }
    .time {
      width: 1%;
      font-weight: 700;
      white-space: nowrap;
    }
    .balance {
      align-items: center;
      padding: 11pt 16pt;
      border-radius: 10pt;
      background: #fbf6e8;
    }
    .balance .figure {
      font-size: 18pt;
      font-weight: 700;
    }
    .sums {
      width: calc(50% - 14pt);
      margin: 5pt 0 0 auto;
    }
    .sums td {
      padding-block: 1.5pt;
      border: 0;
    }
    .sum td {
      border: 0;
      font-weight: 700;
    }
    .total {
      font-size: 12pt;
      font-weight: 700;
    }
  </style>`;
