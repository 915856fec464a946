<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Scute</title>
    <link rel="icon" href="data:," />
    <script>
      // Expo serves "/" without the cross-origin isolation headers that SQLite needs.
      if (location.pathname === "/") location.replace("/guides");
    </script>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      input,
      textarea {
        outline: none;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
