<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="text-scale" content="scale" />
    <meta name="color-scheme" content="dark" />
    <meta name="mobile-web-app-capable" content="yes" />
    <meta name="apple-mobile-web-app-capable" content="yes" />
    <meta name="apple-mobile-web-app-status-bar-style" content="black-translucent" />
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <link rel="preload" as="font" crossorigin href="/fonts/files/inter-latin-400-normal.woff2" />
    <link rel="preload" as="font" crossorigin href="/fonts/files/inter-latin-600-normal.woff2" />
    <link rel="preload" as="font" crossorigin href="/fonts/files/playfair-display-latin-700-normal.woff2" />
    <link rel="stylesheet" href="/fonts/fonts.css" />
    <script src="/browser-check.js" defer></script>
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
        background: #0a0520;
      }
      #root {
        display: flex;
      }
      /* In an app on an iPhone's home screen, 100% stops short of the screen's foot by the height of the status bar. */
      @supports (-webkit-touch-callout: none) {
        @media (display-mode: standalone) {
          html {
            height: 100vh;
          }
        }
      }
      #too-old,
      .too-old #root,
      .too-old #invitation {
        display: none !important;
      }
      .too-old #too-old {
        display: block !important;
        padding: 3em 1.5em;
        color: #f5f0ff;
        font: 1.125em/1.5 sans-serif;
      }
    </style>
  </head>
  <body>
    <noscript>This app needs JavaScript.</noscript>
    <p id="too-old">
      This browser is too old for Christian Men’s Social. On an iPhone, update to iOS 15.4 or later. On another phone,
      update the browser.
    </p>
    <div id="root"></div>
  </body>
</html>
