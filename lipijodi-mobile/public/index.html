<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#F4F8FF" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#0A1628" media="(prefers-color-scheme: dark)" />
    <title>%WEB_TITLE%</title>
    <link rel="manifest" href="/manifest.json" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: rgb(var(--background));
      }
      #root {
        display: flex;
      }
      :focus-visible {
        outline: 2px solid rgb(var(--ink));
        outline-offset: 2px;
      }
    </style>
    <script>
      // Browsers omit crypto.randomUUID on plain HTTP. A blob URL's last 36 characters are a UUID.
      crypto.randomUUID ??= () => URL.createObjectURL(new Blob()).slice(-36);
    </script>
  </head>
  <body>
    <noscript>Lipijodi needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
