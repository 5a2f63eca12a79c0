<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <link rel="icon" href="data:," />
    <title>Paddlehatch</title>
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
      * {
        scrollbar-width: none;
      }
      #notification {
        position: fixed;
        inset: calc(8px + env(safe-area-inset-top)) 8px auto;
        z-index: 99999;
        padding: 12px 16px;
        border-radius: 18px;
        background: #fffffff2;
        box-shadow: 0 4px 24px #0005;
        font: 14px/20px system-ui;
        cursor: pointer;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <div id="notification" hidden><b></b><br /><span></span></div>
    <script src="/dev/app/browser.bundle?platform=web&dev=true&transform.reactCompiler=true"></script>
  </body>
</html>
