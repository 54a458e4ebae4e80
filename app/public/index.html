<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* Focusing a field in a sheet that is still sliding in must not scroll the sheet's frame. */
      [data-testid='sheet-host'] > *,
      [data-testid='sheet-host'] > * > * {
        overflow: clip !important;
      }
      /* A field's frame shows the focus. */
      input,
      textarea {
        outline: none;
      }
      /* As on a phone, a field of several lines grows with its text. */
      textarea {
        resize: none;
        field-sizing: content;
      }
    </style>
  </head>
  <body>
    <noscript>This app needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
