import express, { type Router } from "express";

/** Their names hold a hash of their content. */
const UNCHANGING_FOLDERS = ["/_expo", "/assets"];

/** Serves the built web app. Any link of the app's gets its one page. */
export function webApp(folder: string): Router {
  const router = express.Router();
  for (const path of UNCHANGING_FOLDERS) {
    router.use(
      path,
      express.static(folder + path, { immutable: true, maxAge: "1y", fallthrough: false }),
    );
  }
  // A browser asks for the icon again at every link, also when it is offline.
  router.get("/favicon.ico", express.static(folder, { maxAge: "7d" }));
  router.use(express.static(folder));
  router.get(/.*/, (_request, response) => response.sendFile("index.html", { root: folder }));
  return router;
}
