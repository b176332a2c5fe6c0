<!doctype html>
<html lang="en-KE">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="light dark" />
    <title>House Hunting</title>
    <link rel="icon" href="/favicon.svg" type="image/svg+xml" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }

      html {
        overflow: hidden;
      }

      body {
        margin: 0;
        overflow: clip;
        background: light-dark(#ffffff, #0f1512);
        -webkit-font-smoothing: antialiased;
      }

      #root {
        display: flex;
      }

      /* The app draws the border of a focused field. */
      input:focus,
      textarea:focus {
        outline: none;
      }

      /* A covered screen keeps its layout, as on a phone. With display: none, FlashList would render every row. */
      [aria-hidden='true'][style*='display: none'] {
        display: flex !important;
        visibility: hidden;
      }

      /* Gesture Handler sets touch-action: none inline, which would stop a swipe between photos. */
      [aria-label='Photos'] * {
        touch-action: pan-x !important;
      }

      @media (width > 500px) {
        html {
          display: flex;
          align-items: center;
          justify-content: center;
          background: light-dark(#e6e4de, #2b3530);
        }

        body {
          width: 390px;
          height: min(844px, 100% - 32px);
          border-radius: 24px;
          box-shadow: 0 12px 48px rgb(0 0 0 / 20%);
          /* A transform makes body the containing block of Modals, which have fixed positioning. */
          transform: translateZ(0);
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
