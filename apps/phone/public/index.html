<!doctype html>
<html lang="fr">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>En Route</title>
    <style>
      @font-face {
        font-family: 'Alfa Slab One';
        src: url('/app/fonts/alfa-slab-one.woff2') format('woff2');
        font-display: swap;
      }
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
        background: #ffefd9;
      }
      #root {
        display: flex;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #102426;
        }
      }
    </style>
  </head>
  <body>
    <noscript>Activez JavaScript pour utiliser En Route.</noscript>
    <div id="root"></div>
  </body>
</html>
