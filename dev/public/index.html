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
      /* A covered screen keeps its layout, as on a phone. Without one, its virtualized list renders every row. */
      div[inert][style*="display: none"] {
        display: flex !important;
      }
      /* Covered screens and inactive tabs. */
      div[inert] {
        visibility: hidden;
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
