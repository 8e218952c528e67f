<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Form Kiosk</title>
    <link rel="icon" href="data:," />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* Fields draw their own focus border. */
      input,
      textarea {
        outline: none;
      }
      /* On a device, a multiline input grows with its text. */
      textarea {
        field-sizing: content;
      }
      /* Without this, the browser scrolls instead of dragging. */
      [data-testid='drag-handle'] {
        touch-action: none !important;
      }
      /* Gives the browser's switch the proportions of the native one: root, track, thumb. */
      div:has(> input[role='switch']) {
        width: 48px !important;
        height: 28px !important;
      }
      div:has(> input[role='switch']) > :first-child {
        height: 100%;
        border-radius: 14px !important;
      }
      div:has(+ input[role='switch']) {
        top: 4px;
        translate: 4px;
        scale: 1.2;
      }
      div:has(+ input[role='switch']:checked) {
        translate: -4px;
      }
      #second-tab-message {
        margin: 40vh 24px;
        font: 18px sans-serif;
        text-align: center;
        animation: appear 0s 1s backwards;
      }
      @keyframes appear {
        from {
          visibility: hidden;
        }
      }
    </style>
  </head>
  <body>
    <p id="second-tab-message">
      The preview is open in another tab. Close that tab to continue here.
    </p>
    <script type="module" src="./main.ts"></script>
  </body>
</html>
