<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="only light" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: #f8fafc;
      }
      #root {
        display: flex;
      }
      /* A field's frame shows the focus. */
      input:focus {
        outline: none;
      }
    </style>
  </head>
  <body>
    <noscript>This app needs JavaScript. Ovoj aplikaciji treba JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
