<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Poppet</title>
    <link rel="icon" href="/favicon.png" />
    <style>
      html {
        height: 100%;
        overflow: hidden;
        color-scheme: dark;
        background: radial-gradient(circle at 50% 40%, #2a2752, #141318 70%);
      }
      iframe {
        position: fixed;
        inset: 0;
        width: 100%;
        height: 100%;
        border: 0;
        background: #000;
      }
      @media (width > 500px) {
        iframe {
          inset: 50% auto auto 50%;
          width: 390px;
          height: 844px;
          border-radius: 48px;
          box-shadow:
            0 0 0 10px #050505,
            0 0 0 13px #45444d,
            0 30px 80px 10px rgb(0 0 0 / 60%);
          transform: translate(-50%, -50%) scale(var(--phone-scale));
        }
      }
    </style>
    <script>
      const FRAME_HEIGHT_WITH_MARGIN = 900;
      function updateScale() {
        const scale = Math.min(1, window.innerHeight / FRAME_HEIGHT_WITH_MARGIN);
        document.documentElement.style.setProperty('--phone-scale', scale);
      }
      window.addEventListener('resize', updateScale);
      updateScale();
    </script>
  </head>
  <body>
    <iframe title="Phone" src="/"></iframe>
  </body>
</html>
