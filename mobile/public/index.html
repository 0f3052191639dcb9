<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="light dark" />
    <title>%WEB_TITLE%</title>
    <link rel="apple-touch-icon" href="/app/icon.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
        background: #faf7f2;
      }
      #root {
        display: flex;
      }
      /* react-native-screens takes a covered screen out of the layout, whereupon its lists lose their place. */
      #root div[style*='display: none']:has(main) {
        display: flex !important;
        pointer-events: none !important;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #121212;
        }
      }
    </style>
  </head>
  <body>
    <noscript>The library app needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
