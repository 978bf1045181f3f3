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
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        /* Korean breaks between words, as it does on the phones. */
        word-break: keep-all;
      }
      #root {
        display: flex;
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
      [aria-hidden='true'] > [role='tabpanel'] {
        display: flex !important;
        visibility: hidden;
        content-visibility: hidden;
      }
    </style>
  </head>
  <body>
    <noscript>JavaScript를 켜 주세요. Turn on JavaScript to use this app.</noscript>
    <div id="root"></div>
  </body>
</html>
