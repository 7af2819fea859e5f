<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Lahira preview</title>
    <link rel="icon" href="data:," />
    <style>
      body {
        margin: 0;
        background: #e9e5de;
        font:
          14px/1.5 system-ui,
          sans-serif;
      }
      #desk {
        display: flex;
        flex-wrap: wrap;
        justify-content: center;
        gap: 24px;
      }
      section {
        width: 360px;
      }
      iframe {
        display: block;
        width: 360px;
        height: 640px;
        border: 0;
      }
      section > :not(iframe) {
        margin: 8px;
      }
      h2 {
        font-size: 16px;
      }
    </style>
  </head>
  <body>
    <div id="desk"></div>
    <script type="module" src="./desk.tsx"></script>
  </body>
</html>
