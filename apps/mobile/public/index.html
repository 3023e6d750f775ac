<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="dark light" />
    <link rel="icon" href="/app/icon-amber.png" />
    <title>Festival Schedule</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: light-dark(#f6f5f2, #0e0e10);
      }
      #root {
        display: flex;
      }
    </style>
  </head>
  <body>
    <noscript>Festival Schedule needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
