<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <!-- Read at run time, so that one export can be served beside any API server. -->
    <meta name="api-port" content="4000" />
    <title>Merrynook</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/shell.css" />
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
