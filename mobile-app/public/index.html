<!doctype html>
<html lang="ko">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="robots" content="noindex" />
    <title>%WEB_TITLE%</title>
    <link rel="manifest" href="/app/manifest.json" />
    <link rel="apple-touch-icon" href="/app/icon-192.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
        /* Korean breaks between words, as it does on the phones. */
        word-break: keep-all;
      }
      #root {
        display: flex;
      }
      /* Shown while the script downloads, like the phone app's splash screen. */
      #root:empty {
        background: #1f3f8f url(/app/icon-192.png) center / 96px no-repeat;
      }
      button,
      article {
        position: relative;
        z-index: 0;
        display: flex;
        flex-direction: column;
        flex-shrink: 0;
        align-items: stretch;
        box-sizing: border-box;
        min-width: 0;
        margin: 0;
        border: 0 solid;
        padding: 0;
        background: none;
        touch-action: manipulation;
      }
      button:enabled:active {
        opacity: var(--pressed-opacity);
      }
      article:active:not(:has(button:active)) {
        opacity: var(--pressed-opacity);
      }
      /* The navigator removes a covered screen from the layout, and its list would lose its place. */
      [aria-hidden='true'][style*='display: none'],
      [aria-hidden='true'] [role='tabpanel'] {
        display: flex !important;
        visibility: hidden;
        content-visibility: hidden;
      }
      #too-old {
        padding: 24px;
        font: 16px/1.6 sans-serif;
      }
      /* This property came with the oldest browsers that run the app: Safari 15.4, Chrome 101 and Firefox 107. */
      @supports (font-palette: normal) {
        #too-old {
          display: none;
        }
      }
    </style>
  </head>
  <body>
    <noscript>JavaScript를 켜 주세요. Turn on JavaScript to use this app.</noscript>
    <div id="too-old">
      <p>
        브라우저가 오래되어 열 수 없어요. iPhone은 iOS 15.4 이상으로, Android는 Chrome을 최신 버전으로
        업데이트해 주세요.
      </p>
      <p lang="en">This browser is too old. Update to iOS 15.4 or later, or to the latest Chrome.</p>
    </div>
    <div id="root"></div>
  </body>
</html>
