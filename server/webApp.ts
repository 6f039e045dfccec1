import express, { type Router } from "express";
import compressedStatic from "express-static-gzip";

/** Their names hold a hash of their content. */
const UNCHANGING_FOLDERS = ["/_expo", "/assets"];

/** Serves the built web app. Any link of the app's gets its one page. */
export function webApp(folder: string): Router {
  const router = express.Router();
  for (const path of UNCHANGING_FOLDERS) {
    router.use(
      path,
      compressedStatic(folder + path, {
        enableBrotli: true,
        serveStatic: { immutable: true, maxAge: "1y", fallthrough: false },
      }),
    );
  }
  // A browser asks for the icon again at every link, also when it is offline.
  router.get("/favicon.ico", express.static(folder, { maxAge: "7d" }));
  const changingFiles = express.static(folder, {
    // Both go by a file's size and date, which two versions of the service worker can share.
    etag: false,
    lastModified: false,
    setHeaders: (response) => response.setHeader("Cache-Control", "no-cache"),
  });
  router.use(changingFiles);
  router.get(/.*/, (request, response, next) => {
    request.url = "/index.html";
    changingFiles(request, response, next);
  });
  return router;
}
