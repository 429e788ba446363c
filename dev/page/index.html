<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Recycling Rewards demo</title>
    <link rel="icon" href="/app/favicon.ico" />
    <link rel="stylesheet" href="/demo/style.css" />
    <script type="module" src="/demo/page.js"></script>
  </head>
  <body>
    <main>
      <iframe id="phone" title="The phone app" src="/app/" allow="geolocation; clipboard-write"></iframe>

      <div class="desk">
        <header>
          <h1>Recycling Rewards demo</h1>
          <p>
            Sign in on the phone with any e-mail address, create a household, make a code and show it to the bin. The
            bins are made up, and no mail leaves this computer.
          </p>
          <p>
            To see the city's side, sign in to the <a href="/admin/" target="_blank">web admin</a> as
            operator@example.org. Its passcode arrives in the mailbox below. To try a real bin, print a
            <a href="/demo/card.html" target="_blank">Service card</a>.
          </p>
          <p id="trouble" role="alert" hidden></p>
        </header>

        <section class="bin" aria-labelledby="bin-title">
          <h2 id="bin-title">Stand-in bin</h2>
          <div class="row">
            <label class="wide"
              >Bin
              <select id="bin"></select
            ></label>
            <label>Weight in grams <input id="weight" type="number" value="1200" /></label>
          </div>
          <div class="row">
            <button id="scan-phone" class="primary" type="button">Scan the phone on this page</button>
            <button id="scan-camera" type="button" aria-pressed="false">Scan with the camera</button>
            <label class="button">Scan a picture <input id="picture" type="file" accept="image/*" /></label>
          </div>
          <video id="camera" muted playsinline hidden></video>
          <form id="hand-scanner" class="row">
            <label class="wide">
              Token <input id="token" inputmode="numeric" autocomplete="off" placeholder="As a hand scanner types it" />
            </label>
            <button>Send</button>
          </form>
          <label class="choice"><input id="bag" type="checkbox" checked /> A bag goes in after the scan</label>
          <label class="choice"
            ><input id="connection" type="checkbox" role="switch" checked /> The bin has a connection</label
          >
          <div id="held" hidden>
            <strong id="held-count"></strong>
            <ul id="held-bags" aria-labelledby="held-count"></ul>
          </div>
          <div id="reply" role="status" aria-label="The bin's reply">
            <strong id="verdict">Waiting for a code</strong>
            <pre id="exchange"></pre>
          </div>
        </section>

        <section aria-labelledby="mail-title">
          <h2 id="mail-title">Mailbox</h2>
          <p id="no-mail">Passcodes arrive here.</p>
          <ul id="letters" aria-live="polite"></ul>
        </section>

        <section aria-labelledby="clock-title">
          <h2 id="clock-title">Clock</h2>
          <time id="time"></time>
          <p>Codes expire after 3 days. Streaks count weeks.</p>
          <div class="row">
            <button type="button" data-hours="1">+1 hour</button>
            <button type="button" data-hours="24">+1 day</button>
            <button type="button" data-hours="168">+1 week</button>
          </div>
        </section>
      </div>
    </main>
  </body>
</html>
