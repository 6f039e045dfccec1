<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>Shutterday</title>
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/icons/full-512.png" />
    <style>
      html {
        color-scheme: light dark;
        background: light-dark(#f2f2f7, #121212);
      }
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      textarea {
        field-sizing: content;
      }
    </style>
    <script src="/appearance.js"></script>
  </head>
  <body>
    <noscript>Shutterday needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
