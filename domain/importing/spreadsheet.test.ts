import assert from "node:assert/strict";
import { test } from "node:test";

import { deviceWith } from "@/dev/testing/device";
import { importAnew, importInto } from "@/dev/testing/importing";
import { client } from "@/dev/testing/records";

import { update } from "../edits";
import { paymentsIn } from "../statistics/cash";
import { readTable } from "./table";

const CLEAN =
  "Date,Client,Type,Start,End,Price,Paid\n2027-04-03,Märta Ek,Portrait,09:30,13:00,1249.50,50\n2027-06-19,Noor Aziz,Family,16:00,17:00,300,\n";
const SHOOTS = [
  "2027-04-03 09:30-13:00 Märta Ek, Portrait, 50/1249.5 completed",
  "2027-06-19 16:00-17:00 Noor Aziz, Family, 0/300 planned",
];
const dated = (first, second) => CLEAN.replace("2027-04-03", first).replace("2027-06-19", second);

for (const [form, text] of Object.entries({
  "as it is": CLEAN,
  "with tabs and old Mac line ends": CLEAN.replaceAll(",", "\t").replaceAll("\n", "\r"),
  "from a European Excel": `\uFEFFsep=;\r\n${dated("03.04.2027", "19.06.2027").replaceAll(",", ";").replace("1249.50", "1.249,50 €").replace(";300;", ";300,00 €;").replace("09:30", "9.30")}`,
  "under a title, with empty rows and a total": `Clients, shoots and more\n\n,,,\n${CLEAN.replaceAll("\n", "\n,,,,,,\n")},Total,,,,1549.50,50\n`,
  "with a line above a total that is named last": `${CLEAN}-----\n,,,,,1549.50,Total\n`,
  "with other headings": CLEAN.replace(
    /.*/,
    "SESSION DATE, client_name ,Shoot Type,startTime,End time,Price (GBP),Amount Paid",
  ).replace("Portrait", "PORTRAIT"),
  "with American dates and times": dated("4/3/27", "6/19/27")
    .replace("16:00,17:00", "4pm,5:00")
    .replace("13:00", "1:00 PM"),
  "with months in words": dated('"Saturday, April 3rd, 2027"', "19-jun-27"),
  "with a spreadsheet's day numbers": dated("46480", "46557"),
  "with the time in the date, and a range": dated("2027/04/03 09:30", "2027-06-19 00:00:00")
    .replace(",09:30,", ",,")
    .replace("16:00,17:00", "4-5pm,"),
})) {
  test(`a table of shoots is read ${form}`, async () => {
    const { shoots, asked } = await importAnew(text);
    assert.deepEqual([shoots, asked], [SHOOTS, []]);
  });
}

test("where no date tells the order, it is asked once, as is whether past shoots were paid", async () => {
  const { asked, shoots } = await importAnew(
    "Client,Date,Price\nEva,03/04/2027,300\nZara,08/09/2027,400\n",
    (labels) => labels.findIndex((label) => /4 March|^Yes/.test(label)),
  );
  assert.equal(asked.length, 2);
  assert.deepEqual(shoots, [
    "2027-03-04 10:00-11:00 Eva, Other, 300/300 completed",
    "2027-08-09 10:00-11:00 Zara, Other, 0/400 planned",
  ]);
});

test("a row that can't be read says why, and holds up no other", async () => {
  const rows = [
    "A,31/02/2027,5,",
    ",2027-04-03,5,",
    "E,2027-04-03,1,200,50",
    "Fine,2027-08-03,5,",
    "G,2027-04-0",
  ];
  const { said, shoots } = await importAnew(["Client,Date,Price,Deposit", ...rows].join("\n"));
  assert.equal(shoots.length, 1);
  assert.match(
    said.join("\n"),
    /2: “31\/02\/2027” is not.*3: It has no name.*4: It has more cells.*6: The file is cut off/s,
  );
});

test("a shoot joins the client of its name, and asks only if the row can't tell which", async () => {
  const namesakes = [
    client("Eva Berg", { phone: "+46 70 111 11 11" }),
    client("Eva Berg", { phone: "+46 70 222 22 22" }),
  ];
  const text =
    "Client,Date,Start,Phone\neva  berg,2027-08-01,10:00,070-111 11 11\nEva Berg,2027-08-02,10:00,\n";
  const { studio, asked } = await importInto(await deviceWith(namesakes), text, () => 1);
  assert.deepEqual(
    [asked.length, ...studio.shoot.rows().map(({ clientId }) => clientId)],
    [1, ...namesakes.map(({ id }) => id)],
  );
});

test("the same file adds nothing, even after edits", async () => {
  const device = await deviceWith();
  await importInto(device, CLEAN);
  await device.apply((studio) =>
    studio.shoot.rows().map((shoot) => update(shoot, { date: "2028-01-01" })),
  );
  assert.equal((await importInto(device, CLEAN)).shoots.length, 2);
});

test("Undo removes only what the import made, and the file can be imported again", async () => {
  const device = await deviceWith([client("Noor Aziz")]);
  await device.apply((await importInto(device, CLEAN)).undo);
  assert.deepEqual(
    ["client", "shoot", "shootType"].map((kind) => device.studio()[kind].rows().length),
    [1, 0, 4],
  );
  assert.deepEqual(paymentsIn(device.studio(), {}), []);
  assert.deepEqual((await importInto(device, CLEAN)).shoots, SHOOTS);
});

for (const [maker, text] of Object.entries({
  Google:
    "Name,Given Name,Family Name,E-mail 1 - Value,Phone 1 - Type,Phone 1 - Value,Phone 2 - Type,Phone 2 - Value\nNoor Aziz,Noor,Aziz,n@example.com,Home,020 1,Mobile,077 2\n",
  Outlook:
    "First Name,Last Name,Home Phone,Mobile Phone,E-mail Address,Location,Priority\nNoor,Aziz,020 1,077 2,n@example.com,,Normal\n",
  "a person": 'Name;Surname;Tel.;Cell;Mail\nNoor;Aziz;020 1;="077 2";n@example.com\n',
})) {
  test(`in clients from ${maker}, the mobile number is the phone`, async () =>
    assert.deepEqual((await importAnew(text)).clients, [
      "Noor Aziz | 077 2 | n@example.com | Other phone: 020 1",
    ]));
}

test("two days with no year are not read as a day and a year", async () => {
  const { shoots, said } = await importAnew(
    "Client,Date,Time\nEva,June 12-13,9\nJon,Jun-19-27,9\n",
  );
  assert.deepEqual(shoots, ["2027-06-19 09:00-10:00 Jon, Other, 0/0 planned"]);
  assert.match(said[0], /“June 12-13” is not/);
});

test("a new client gets the details from all of their rows", async () => {
  const { clients } = await importAnew(
    "Client,Date,Price,Phone,Email\nEva,2027-08-01,5,,\nEva,2027-08-02,5,070 1,\nEva,2027-08-03,5,,e@example.com\n",
  );
  assert.deepEqual(clients, ["Eva | 070 1 | e@example.com"]);
});

for (const [what, text, expected] of [
  ["a surname that is a part of the first name", "Name,Surname\nLily,Li\n", "Lily Li"],
  ["a client called Sum", "Name,Email\nSum,s@example.com\nTotal,1\n", "Sum | s@example.com"],
  ["a note in other digits", "Name,Phone,Notes\nNoor,٠٧٧,٣ ５\n", "Noor | 077 | ٣ ５"],
]) {
  test(`${what} is kept`, async () =>
    assert.deepEqual((await importAnew(text)).clients, [expected]));
}

test("a phone number that a spreadsheet has rounded is left out, and the preview says so", async () => {
  const { clients, said } = await importAnew("Name,Phone\nEva,4.67011E+11\n");
  assert.deepEqual(clients, ["Eva"]);
  assert.match(said[0], /rounded a phone number/);
});

test("a table with no header loses no row to a cell that reads like a heading", () => {
  const { header, rows } = readTable("Eva,070-111 22 33,Friend\nJon,070-444 55 66,Instagram\n");
  assert.deepEqual([header, rows.length], [["", "", ""], 2]);
});

test("rows above the header that are more than a title are pointed out", async () => {
  const { said } = await importAnew("My clients\nEva,070 1\nName,Phone\nJon,070 2\n");
  assert.deepEqual(said, ["Left out above the headings: row 2."]);
});

test("whole minutes with decimals, and a payment typed with other spaces, are read", async () => {
  const { studio } = await importAnew(
    "Client,Date,Travel minutes,Payment history\nEva,2027-08-01,35.00,2027-01-05\u00A0Paid  40\n",
  );
  assert.deepEqual(
    [studio.shoot.rows()[0].travelMinutes, studio.payment.rows()[0].date],
    [35, "2027-01-05"],
  );
});
