import { once } from "node:events";
import { resolve } from "node:path";

import express from "express";

import { webApp } from "@/server/webApp";

export default async function serveBuiltApp() {
  const server = express()
    .use(webApp(resolve("dist/web")))
    .listen(0, "127.0.0.1");
  await once(server, "listening");
  process.env.APP_URL = `http://127.0.0.1:${server.address().port}`;
  return () => void server.close();
}
