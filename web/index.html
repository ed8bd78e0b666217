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
    <link rel="icon" href="./icon.svg" />
    <script type="module" src="./main.ts"></script>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
