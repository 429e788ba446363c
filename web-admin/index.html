<!doctype html>
<html lang="en" translate="no">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <script src="/app/browserCheck.js" defer vite-ignore></script>
    <title>Recycling Rewards</title>
    <link rel="icon" href="/app/favicon.ico" />
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>
