<!doctype html>
<html lang="en">
    <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>Awhile preview</title>
        <link rel="icon" href="data:," />
        <link rel="stylesheet" href="/styles/app.css" />
        <link rel="stylesheet" href="/styles/phone.css" />
        <link rel="stylesheet" href="/styles/panel.css" />
    </head>
    <body>
        <main id="root"></main>
        <script type="module" src="/main.tsx"></script>
    </body>
</html>
