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
        text-align: center;
        color: #41567c;
      }
      #loading header {
        height: 56px;
        background: #1f56b5;
      }
      /* A browser turns this off its main thread, where a <progress> would be repainted as the app starts. */
      #loading div {
        width: 32px;
        height: 32px;
        margin: 35vh auto;
        border: 4px solid #1f56b5;
        border-top-color: transparent;
        border-radius: 50%;
        animation: turn 1s linear infinite;
      }
      @keyframes turn {
        to {
          transform: rotate(1turn);
        }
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
        #loading div {
          border-color: transparent #9fbcef #9fbcef;
        }
      }
    </style>
  </head>
  <body>
    <!-- The app takes the place of this once its script has arrived. -->
    <div id="root">
      <div id="loading">
        <header></header>
        <div role="progressbar" aria-label="Cargando… · Loading…"></div>
        <noscript><p>Activa JavaScript para usar la app. Turn on JavaScript to use the app.</p></noscript>
      </div>
    </div>
  </body>
</html>
