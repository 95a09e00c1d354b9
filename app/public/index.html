<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="referrer" content="no-referrer" />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#0B4D64" />
    <title>Couple Verdict</title>
    <!-- Every address shares this preview card, so a messenger shows nothing of a case. -->
    <meta name="description" content="Every story has two sides. Both are heard here." />
    <meta property="og:type" content="website" />
    <meta property="og:title" content="Couple Verdict · 커플 판결" />
    <meta
      property="og:description"
      content="Both sides are heard here. 두 사람의 이야기를 모두 듣습니다."
    />
    <link rel="manifest" href="/manifest.json" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <link rel="stylesheet" href="/fonts/sans/variable.css" />
    <link rel="stylesheet" href="/fonts/serif/700.css" />
    <link rel="stylesheet" href="/fonts/serif/800.css" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
        background: #f8fafc;
      }
      body,
      textarea {
        word-break: keep-all;
      }
      #root {
        display: flex;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #0f0f1a;
        }
      }
    </style>
  </head>
  <body>
    <noscript>Couple Verdict needs JavaScript. 자바스크립트를 켜 주세요.</noscript>
    <div id="root"></div>
  </body>
</html>
