<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Smart Companion demo</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./panel/panel.css" />
    <script>
      globalThis.previewIsDevelopment = false;
    </script>
  </head>
  <body>
    <main>
      <div class="phone">
        <div class="island"></div>
        <iframe title="The app" src="/app"></iframe>
      </div>
      <div id="panel"></div>
    </main>
    <script type="module" src="./panel/panelMain.tsx"></script>
  </body>
</html>
