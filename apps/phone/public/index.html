<!doctype html>
<html lang="fr">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>En Route</title>
    <meta
      name="description"
      content="Carburant et gaz, alertes de vitesse et covoiturage au Bénin et au Togo"
    />
    <meta name="theme-color" content="#FF7A59" />
    <link rel="icon" href="/app/logo.svg" type="image/svg+xml" />
    <link rel="apple-touch-icon" href="/app/icon-192.png" />
    <link rel="manifest" href="/app/manifest.webmanifest" />
    <style>
      @font-face {
        font-family: 'Alfa Slab One';
        src: url('/app/assets/alfa-slab-one.woff2') format('woff2');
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
      }
      #root {
        display: flex;
      }
      #splash {
        flex: 1;
        display: grid;
        place-content: center;
        justify-items: center;
        gap: 12px;
        background: #ff7a59;
        color: #1e1a17;
        font:
          30px 'Alfa Slab One',
          serif;
      }
    </style>
  </head>
  <body>
    <div id="root">
      <div id="splash">
        <img src="/app/logo.svg" alt="" width="140" height="140" />
        En Route
        <noscript>Activez JavaScript.</noscript>
      </div>
    </div>
  </body>
</html>
