<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content" />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#FAF6EE" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#141813" media="(prefers-color-scheme: dark)" />
    <title>Food Basket</title>
    <link rel="manifest" href="/app/manifest.json" />
    <link rel="apple-touch-icon" href="/app/icon-192.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
        /* The app has its own pull to refresh. */
        overscroll-behavior: none;
        background: #faf6ee;
      }
      #root {
        display: flex;
      }
      /* The splash screen, until the app has drawn. */
      #root:empty {
        background: url("/app/icon-192.png") center / 96px no-repeat;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #141813;
        }
      }
    </style>
  </head>
  <body>
    <noscript>Food Basket needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
