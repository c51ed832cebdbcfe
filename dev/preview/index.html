<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Salejot</title>
    <link rel="icon" href="data:," />
  </head>
  <body>
    <main id="phone"></main>
    <aside id="panel" aria-label="Preview controls"></aside>
    <script type="module" src="./main.ts"></script>
  </body>
</html>
