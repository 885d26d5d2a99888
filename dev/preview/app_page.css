html {
  height: 100%;
  overflow: hidden;
}

/* The transform makes the body the containing block of sheets and modals, so
   that they also end above the simulated keyboard. */
body {
  height: 100%;
  margin: 0;
  overflow: clip !important;
  transform: translateZ(0);
  -webkit-font-smoothing: antialiased;
}

html.has-keyboard {
  --keyboard-height: min(336px, 48vh);

  body {
    height: calc(100% - var(--keyboard-height));
  }

  &::after {
    content: 'Keyboard';
    position: fixed;
    inset: auto 0 0;
    height: var(--keyboard-height);
    display: grid;
    place-items: center;
    background: #d1d4da;
    color: #4a4e57;
    font: 15px 'Inter-Medium';
  }
}

#root {
  display: flex;
  flex-direction: column;
  height: 100%;
}

/* A phone draws no scroll bar track and no focus ring around a text field. */
* {
  scrollbar-width: none;
}

input,
textarea,
[contenteditable] {
  outline: none;
}

/* A covered screen keeps its layout on a phone. Under `display: none` it would
   have no size, and FlashList would mount every row. */
div[aria-hidden='true'][style*='display: none'],
div[style*='z-index: -1'] > div[aria-hidden='true'] {
  display: flex !important;
  visibility: hidden;
}
