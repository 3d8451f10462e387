<!doctype html>
<html lang="en" translate="no">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="theme-color" content="#3B3B3B" />
    <title>Mizuito</title>
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="icon" href="/favicon.ico" />
    <link rel="apple-touch-icon" href="/icons/maskable-512.png" />
    <link rel="stylesheet" href="/page.css" />
  </head>
  <body>
    <div id="root">
      <!-- React replaces this when the bundle has run. -->
      <div class="splash">
        <img src="/icons/icon-192.png" width="88" height="88" alt="" />
        <progress aria-label="Mizuito"></progress>
        <noscript>Mizuito needs JavaScript.</noscript>
      </div>
    </div>
  </body>
</html>
