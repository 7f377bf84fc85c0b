<!doctype html>
<html lang="es">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <title>Mesa del Mundial</title>
    <link rel="icon" href="desk/page/icon.svg" />
    <link rel="stylesheet" href="desk/page/theme.css" />
    <link rel="stylesheet" href="desk/page/desk.css" />
    <link rel="stylesheet" href="desk/page/editorial/editorial.css" />
    <script type="importmap">
      {
        "imports": {
          "preact": "./lib/preact.js",
          "preact/hooks": "./lib/hooks.js",
          "htm": "./lib/htm.js",
          "htm/preact": "./lib/htm-preact.js",
          "luxon": "./lib/luxon.js"
        }
      }
    </script>
    <script type="module" src="desk/page/main.js"></script>
  </head>
  <body></body>
</html>
