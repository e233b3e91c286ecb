<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Sayworth</title>
  </head>
  <body>
    <iframe title="Sayworth" src="/app.html" width="390" height="844"></iframe>
  </body>
</html>
