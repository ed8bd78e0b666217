<!doctype html>
<html lang="en" style="background: #14110e; color-scheme: dark">
  <meta charset="utf-8" />
  <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
  <title>Brazilian Drum Machine (dev)</title>
  <link rel="icon" href="data:," />
  <script type="module" src="./main.ts"></script>
  <div id="root"></div>
  <aside id="dev-panel"></aside>
</html>
