import { html } from "@/utils/html";

/** Paper is white in either appearance, so these colours are the statement's own. */
export const statementStyle = html`<style>
  @page {
    margin: 18mm;
  }
  body {
    margin: 0;
    color: #1a1a1a;
    font:
      10.5pt/1.45 -apple-system,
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
    line-height: 1.1;
  }
  h2,
  th {
    color: #666;
    font-size: 8pt;
    letter-spacing: 0.08em;
    text-align: left;
    text-transform: uppercase;
  }
  header,
  .columns,
  .balance {
    display: flex;
    justify-content: space-between;
    gap: 24pt;
  }
  header {
    padding-bottom: 14pt;
    border-bottom: 2pt solid #e8b930;
  }
  section,
  table {
    margin-top: 20pt;
  }
  section,
  tr {
    break-inside: avoid;
  }
  table {
    width: 100%;
    border-collapse: collapse;
  }
  th,
  td {
    padding: 5pt 12pt 5pt 0;
    border-bottom: 0.5pt solid #d8d8dc;
    vertical-align: top;
  }
  td:first-child {
    width: 1%;
    white-space: nowrap;
  }
  .columns > div {
    flex: 1;
  }
  .studio {
    font-size: 15pt;
    font-weight: 700;
  }
  .lines {
    white-space: pre-line;
  }
  .quiet {
    color: #666;
  }
  .right {
    padding-right: 0;
    text-align: right;
    white-space: nowrap;
    font-variant-numeric: tabular-nums;
  }
  .balance {
    align-items: center;
    padding: 12pt 16pt;
    border-radius: 10pt;
    background: #fbf6e8;
  }
  .balance .right {
    font-size: 18pt;
    font-weight: 700;
  }
</style>`;
