<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Fairmile</title>
    <style>
      html {
        display: flex;
        height: 100%;
        overflow: hidden;
      }
      body {
        width: 100%;
        height: 100%;
        margin: 0;
      }
      #root {
        display: flex;
        height: 100%;
        overflow: hidden;
      }

      /* `TextField` draws its own focus border. */
      input {
        outline: none;
      }
      /* A covered screen keeps its layout on a phone; `display: none` would report a height of 0. */
      [aria-hidden='true'][style*='display: none'] {
        display: flex !important;
        visibility: hidden;
      }
      /* react-native-web ignores `thumbColor` while a `Switch` is on. */
      div:has(+ input[role='switch']) {
        background-color: #fff !important;
      }

      /* A desktop window shows the app at the size of a phone. */
      @media (min-width: 600px) {
        html {
          background: #2f3554;
        }
        body {
          width: 390px;
          max-height: 844px;
          margin: auto;
          box-shadow: 0 12px 48px rgb(0 0 0 / 45%);
          /* A transform makes `body` the containing block of fixed-position dialogs. */
          transform: translateZ(0);
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
