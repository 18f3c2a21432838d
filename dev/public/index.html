<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Poppet</title>
    <script>
      // Modals and useWindowDimensions use the window's size, so a large window needs an iframe.
      const MAX_PHONE_WIDTH = 500;
      if (window.innerWidth > MAX_PHONE_WIDTH) window.location.replace('/phone.html');
    </script>
    <link rel="icon" href="/favicon.png" />
    <link rel="stylesheet" href="/fonts.css" />
    <link rel="stylesheet" href="/preview.css" />
    <link rel="stylesheet" href="/systemBars.css" />
    <link rel="stylesheet" href="/systemDialogs.css" />
    <link rel="stylesheet" href="/systemNotifications.css" />
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
