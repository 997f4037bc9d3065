<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>%WEB_TITLE%</title>
    <style>
      /* Dark from the first paint, before any script or font arrives. */
      html {
        background: #211d1d;
        color: #f8f8f8;
        color-scheme: dark;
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
    </style>
  </head>
  <body>
    <noscript>Solar Monitor needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
