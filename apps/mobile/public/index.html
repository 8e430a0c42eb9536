<!doctype html>
<html lang="ja">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>Food Rescue</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        line-break: strict;
      }
      :lang(ja) {
        word-break: auto-phrase;
      }
      #root {
        display: flex;
      }
      [data-icon] {
        font: 1em/1 Icons;
      }
    </style>
  </head>
  <body>
    <noscript>JavaScriptを有効にしてください。 This app needs JavaScript.</noscript>
    <main id="root"></main>
  </body>
</html>
