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
          /* Makes the body, and not the window, the frame of dialogs. */
          transform: translateZ(0);
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
