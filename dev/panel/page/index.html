<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <title>Paddlehatch preview</title>
    <style>
      body {
        display: flex;
        flex-wrap: wrap;
        justify-content: center;
        align-items: start;
        gap: 24px;
        margin: 16px;
        background: #e6eefa;
        color: #1e293b;
        font: 14px/20px system-ui;
      }
      iframe {
        width: 390px;
        height: min(844px, 100vh - 52px);
        border: 10px solid #0f2a50;
        border-radius: 40px;
        background: #f4f7fb;
      }
      section {
        flex: 1 1 280px;
        max-width: 400px;
        padding: 4px 20px 20px;
        border-radius: 24px;
        background: white;
      }
      h2 {
        margin: 16px 0 6px;
        color: #a84f00;
        font-size: 12px;
        letter-spacing: 1.5px;
        text-transform: uppercase;
      }
      p {
        margin: 0 0 6px;
      }
      pre {
        margin: 0 0 8px;
        padding: 12px;
        border-radius: 14px;
        background: #f4f7fb;
        white-space: pre-wrap;
      }
      button {
        margin: 0 4px 4px 0;
        padding: 6px 10px;
        border: 1px solid #bcc9d8;
        border-radius: 10px;
        background: white;
        font: inherit;
        cursor: pointer;
      }
      button[aria-pressed='true'] {
        background: #173b6c;
        color: white;
      }
      #problem {
        color: #a03333;
      }
    </style>
  </head>
  <body>
    <iframe title="The app"></iframe>
    <section>
      <div id="controls"></div>
      <p id="problem" role="alert"></p>
    </section>
    <section>
      <h2>Sign in as</h2>
      <div id="logins"></div>
      <h2>Cards, with any future date</h2>
      <div id="cards"></div>
      <h2>Latest mail</h2>
      <div id="mails"></div>
    </section>
    <script type="module" src="panel.js"></script>
  </body>
</html>
