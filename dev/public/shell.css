html,
body,
#root {
  height: 100%;
}

html {
  overflow: hidden;
}

body {
  margin: 0;
  overflow: clip;
}

#root {
  display: flex;
  /* As on a phone, only fields and text marked `selectable` can be selected. */
  user-select: none;
}

/*
 * On a phone a covered screen keeps its layout. Under React Navigation's `display: none`, FlashList
 * would measure every row as empty, mount them all and lose its scroll position.
 */
#root [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  content-visibility: hidden;
  opacity: 0;
}

/* An inactive tab is only stacked behind the active one, where the keyboard would still reach it. */
#root [style*='z-index: -1'] > [aria-hidden='true'] {
  content-visibility: hidden;
  /* An inherited value that stays the same spares its descendants a style recalculation. */
  pointer-events: auto;
}

/* A desktop window gets a phone-width column. Up to this width, tablets included, is all app. */
@media (min-width: 901px) {
  html {
    width: 430px;
    margin: 0 auto;
    background: #52525b;
  }

  body {
    /* Makes the body the containing block of the app's fixed-position modals. */
    transform: translateZ(0);
    box-shadow: 0 0 48px #0006;
  }
}

.shell-dialog,
.shell-banner {
  box-sizing: border-box;
  width: min(100vw - 24px, 406px);
  border: 1px solid light-dark(#d4d4d8, #52525b);
  border-radius: 16px;
  background: light-dark(#fff, #27272a);
  color: light-dark(#18181b, #fafafa);
  color-scheme: light dark;
  font:
    16px/1.4 system-ui,
    sans-serif;
  overflow-wrap: anywhere;

  button,
  select {
    min-height: 44px;
    padding: 0 14px;
    border: 0;
    border-radius: 10px;
    background: light-dark(#e4e4e7, #3f3f46);
    color: inherit;
    font: inherit;
    cursor: pointer;
  }

  button:active {
    opacity: 0.7;
  }
}

.shell-dialog {
  padding: 16px;

  &::backdrop {
    background: #0008;
  }

  h2 {
    margin: 0 0 12px;
    font-size: 18px;
  }

  p {
    margin: 8px 0;
    font-size: 14px;
  }

  pre {
    max-height: 50vh;
    margin: 0;
    overflow: auto;
    font: inherit;
    white-space: pre-wrap;
  }

  img {
    display: block;
    max-width: 100%;
    max-height: 50vh;
    margin: auto;
  }

  iframe {
    display: block;
    width: 196mm;
    height: 277mm;
    margin: auto;
    padding: 10mm;
    border: 1mm solid #a1a1aa;
    background: #fff;
    color-scheme: light;
    zoom: 0.32;
  }
}

.shell-actions {
  display: flex;
  gap: 8px;
  margin-top: 16px;

  button {
    flex: auto;
    font-weight: 600;
  }
}

.shell-setting {
  display: flex;
  align-items: center;
  justify-content: space-between;
  margin-top: 8px;
}

.shell-banner {
  position: fixed;
  z-index: 10000;
  inset: 12px 0 auto;
  display: flex;
  margin: auto;
  box-shadow: 0 8px 24px #0005;

  button {
    flex: none;
    padding: 12px 14px;
    background: none;
    font-size: 14px;
  }

  button:first-child {
    flex: 1;
    text-align: start;
  }

  strong {
    display: block;
  }
}
