<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <title>Clinic CRM</title>
    <style id="expo-reset">
      html,
      body {
        height: 100%;
        overflow: hidden;
        /* A drag on the board must not turn into the browser's Back or reload. */
        overscroll-behavior: none;
        background: light-dark(#f1f0fb, #1c1650);
      }
      #root {
        display: flex;
        height: 100%;
      }
    </style>
  </head>
  <body>
    <noscript>This app needs JavaScript. Este app precisa de JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
