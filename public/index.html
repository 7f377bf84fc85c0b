<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      html {
        /* A browser would take a swipe between segments for its own "back" gesture. */
        overscroll-behavior-x: none;
      }
      body {
        overflow: hidden;
        background: #eef2f9;
      }
      #root {
        display: flex;
      }
      #loading {
        flex: 1;
        font: 16px/32px sans-serif;
        text-align: center;
        color: #41567c;
      }
      #loading header {
        height: 56px;
        background: #1f56b5;
      }
      #loading progress {
        margin-top: 35vh;
        accent-color: #1f56b5;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #0e131b;
        }
        #loading {
          color: #a4b4d0;
        }
        #loading header {
          background: #1e2839;
        }
        #loading progress {
          color-scheme: dark;
          accent-color: #9fbcef;
        }
      }
    </style>
  </head>
  <body>
    <!-- The app takes the place of this once its script has arrived. -->
    <div id="root">
      <div id="loading">
        <header></header>
        <label><progress></progress><br />Cargando… · Loading…</label>
        <noscript><p>Activa JavaScript para usar la app. Turn on JavaScript to use the app.</p></noscript>
      </div>
    </div>
  </body>
</html>
