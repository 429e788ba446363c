<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Service card</title>
    <link rel="icon" href="/app/favicon.ico" />
    <link rel="stylesheet" href="/demo/style.css" />
    <script type="module" src="/demo/card.js"></script>
  </head>
  <body>
    <main class="card-page">
      <header>
        <h1>Service card</h1>
        <p>Its four codes test any bin of this demo, as often as you like. Making a new card ends the last one.</p>
        <div class="row">
          <button id="make" type="button">Make a new card</button>
          <button id="print" class="primary" type="button" hidden>Print</button>
        </div>
      </header>
      <div id="card" aria-live="polite"></div>
    </main>
  </body>
</html>
