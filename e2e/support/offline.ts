/** Cuts the network once the app has fetched the parts that it loads after launch. */
export async function openThenGoOffline(app, path, records = []) {
  const fetched = ["/pages-", "/http-", "/layOut-", "/statement-"].map((part) =>
    app.page.waitForEvent("requestfinished", (request) => request.url().includes(part)),
  );
  await Promise.all([app.open(path, records), ...fetched]);
  await app.page.context().setOffline(true);
}
