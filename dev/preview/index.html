<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Sayworth</title>
    <link rel="icon" href="../../assets/logos/mark.svg" />
    <link rel="stylesheet" href="./console/page.css" />
    <link rel="stylesheet" href="./console/panels.css" />
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="./console/index.tsx"></script>
  </body>
</html>
