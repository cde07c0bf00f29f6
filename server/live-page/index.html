<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <meta name="format-detection" content="telephone=no" />
    <title>Waylight</title>
    <meta property="og:type" content="website" />
    <meta property="og:site_name" content="Waylight" />
    <meta property="og:title" content="Follow this journey live" />
    <meta
      property="og:description"
      content="Someone who trusts you is sharing their journey. You don't need an app."
    />
    <meta property="og:image" content="./src/images/link-preview.png" />
    <link rel="icon" type="image/svg+xml" href="./src/images/logo.svg?inline" />
    <script type="module" src="./src/main.tsx"></script>
  </head>
  <body>
    <noscript>Turn on JavaScript to follow this journey.</noscript>
    <div id="root"></div>
  </body>
</html>
