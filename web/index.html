<!doctype html>
<html lang="en" style="background: #14110e; color-scheme: dark">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#14110e" />
    <title>Brazilian Drum Machine</title>
    <meta name="mobile-web-app-capable" content="yes" />
    <meta name="apple-mobile-web-app-title" content="Drum Machine" />
    <meta name="apple-mobile-web-app-status-bar-style" content="black" />
    <link rel="icon" href="./icon.svg" />
    <link rel="apple-touch-icon" href="./icons/icon-180.png?no-inline" />
    <script type="module" src="./main.ts"></script>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
