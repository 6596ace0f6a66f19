<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Smart Companion</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./app.css" />
    <script>
      // What a phone build has fixed at bundle time. `?development` shows a development build.
      globalThis.previewServerUrl = `${location.origin}/api`;
      globalThis.previewIsDevelopment = new URLSearchParams(location.search).has('development');
    </script>
  </head>
  <body>
    <main id="app"></main>
    <script type="module" src="./appMain.tsx"></script>
  </body>
</html>
