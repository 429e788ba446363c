<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="only light" />
    <meta name="theme-color" content="#15803d" />
    <link rel="manifest" href="/app/en.webmanifest" />
    <link rel="icon" href="/app/icon-192.png" />
    <link rel="apple-touch-icon" href="/app/icon-192.png" />
    <script src="/app/browserCheck.js" defer></script>
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
        background: #f8fafc;
      }
      #root {
        display: flex;
      }
      #splash {
        flex: 1;
        display: grid;
        place-items: center;
        background: #15803d;
      }
      /* It needs no script, since a lost script is what it is for. */
      #stalled {
        position: absolute;
        bottom: 10%;
        padding: 0 20px;
        color: #fff;
        font:
          1rem/1.4 system-ui,
          sans-serif;
        text-align: center;
        animation: wait 8s;
      }
      #stalled a {
        display: block;
        margin-top: 16px;
        padding: 16px;
        border-radius: 16px;
        background: #fff;
        color: #15803d;
        font-weight: 700;
        text-decoration: none;
      }
      @keyframes wait {
        from,
        to {
          visibility: hidden;
        }
      }
      /* A field's frame shows the focus. */
      input:focus {
        outline: none;
      }
    </style>
  </head>
  <body>
    <noscript>This app needs JavaScript. Ovoj aplikaciji treba JavaScript.</noscript>
    <div id="root">
      <!-- Shows until the app's code has come and takes its place. -->
      <div id="splash">
        <svg width="96" height="96" viewBox="0 0 48 48" aria-hidden="true">
          <path
            d="M5 15V10a5 5 0 0 1 5-5h5M33 5h5a5 5 0 0 1 5 5v5M43 33v5a5 5 0 0 1-5 5h-5M15 43h-5a5 5 0 0 1-5-5v-5"
            fill="none"
            stroke="#fff"
            stroke-width="3"
            stroke-linecap="round"
          />
          <path
            d="M34.5 13.5c1 12-3.5 19.5-12 19.5a9 9 0 0 1-3.6-.7L27 22.5l-10.4 8A8.5 8.5 0 0 1 14.5 25c0-8 8-11.5 20-11.5z"
            fill="#fff"
          />
        </svg>
        <div id="stalled">
          <span lang="sr-Latn">Učitavanje traje dugo. Provjerite vezu.</span><br />
          This is taking long. Check your connection.
          <a id="retry" href=""><span lang="sr-Latn">Pokušaj ponovo</span> · Try again</a>
        </div>
      </div>
    </div>
  </body>
</html>
