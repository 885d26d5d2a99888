body:has(.workbench) {
  margin: 0;
}

.workbench {
  --background: light-dark(#f7f5f0, #151a21);
  --stage: light-dark(#dcd7ce, #0c0f14);
  --surface: light-dark(#fff, #1f2630);
  --text: light-dark(#1f1d1a, #e8e6e1);
  --text-secondary: light-dark(#6a645a, #9fa7b3);
  --border: light-dark(#e6e1d7, #2e3744);
  --fill: light-dark(#eeeae1, #29313d);
  --accent: light-dark(#b0440d, #ff9f5a);
  --on-accent: light-dark(#fff, #24140a);
  --danger: light-dark(#b92b2b, #ff8f87);

  display: flex;
  height: 100vh;
  color-scheme: light dark;
  background: var(--stage);
  color: var(--text);
  font: 14px/19px 'Inter-Regular';

  .stage {
    position: relative;
    flex: 1;
    overflow: hidden;
  }

  iframe {
    position: absolute;
    top: 50%;
    left: 50%;
    translate: -50% -50%;
    border: 10px solid #26231f;
    border-radius: 34px;
    background: var(--background);
    box-shadow: 0 18px 50px rgb(0 0 0 / 25%);
  }

  aside {
    display: flex;
    flex-direction: column;
    width: 340px;
    padding: 20px;
    overflow-y: auto;
    background: var(--background);
  }

  h1 {
    margin: 0;
    font: 24px/32px 'Literata-Bold';
  }

  h2 {
    margin: 18px 0 8px;
    color: var(--text-secondary);
    font: 12px/16px 'Inter-SemiBold';
    letter-spacing: 0.04em;
    text-transform: uppercase;
  }

  small,
  .hint {
    display: block;
    margin: 0;
    color: var(--text-secondary);
    font: 12px/16px 'Inter-Regular';
  }

  [role='alert'] {
    color: var(--danger);
  }

  fieldset {
    margin: 0;
    padding: 0;
    border: 0;
  }

  button,
  textarea,
  input:not([role='switch']) {
    box-sizing: border-box;
    padding: 8px 10px;
    border: 1px solid var(--border);
    border-radius: 9px;
    background: var(--surface);
    color: inherit;
    font: inherit;
  }

  button {
    font-family: 'Inter-Medium';
    white-space: nowrap;
    cursor: pointer;

    &:hover {
      filter: brightness(0.96);
    }

    &:disabled {
      opacity: 0.5;
      cursor: progress;
    }

    &.primary {
      border-color: var(--accent);
      background: var(--accent);
      color: var(--on-accent);
    }

    &.danger {
      color: var(--danger);
    }
  }

  .buttons {
    display: grid;
    grid-template-columns: 1fr 1fr;
    gap: 8px;
  }

  .segments {
    display: flex;
    padding: 2px;
    border-radius: 11px;
    background: var(--fill);

    button {
      flex: auto;
      padding-block: 6px;
    }

    [aria-pressed='false'] {
      border-color: transparent;
      background: none;
      color: var(--text-secondary);
    }
  }

  .card {
    border: 1px solid var(--border);
    border-radius: 12px;
    background: var(--surface);

    > * + * {
      border-top: 1px solid var(--border);
    }
  }

  .row {
    display: flex;
    align-items: center;
    justify-content: space-between;
    padding: 7px 12px;
    cursor: pointer;
  }

  [role='switch'] {
    width: 38px;
    height: 22px;
    margin: 0;
    appearance: none;
    border-radius: 11px;
    background: radial-gradient(circle, #fff 8px, transparent 9px) left / 22px
      no-repeat light-dark(#c9c3b7, #47525f);
    transition: background 120ms;
    cursor: pointer;

    &:checked {
      background-color: var(--accent);
      background-position: right;
    }
  }

  .toolbar {
    display: flex;
    justify-content: end;
    gap: 8px;

    input {
      flex: 1;
    }

    .danger {
      margin-right: auto;
    }
  }

  .files {
    flex: 1 0 150px;
    margin-top: 8px;
    overflow-y: auto;

    button {
      display: block;
      width: 100%;
      padding: 6px 12px;
      border-width: 0 0 1px;
      border-radius: 0;
      text-align: start;
    }

    button,
    small {
      overflow: hidden;
      text-overflow: ellipsis;
    }

    .hint {
      padding: 16px;
      text-align: center;
    }
  }

  dialog {
    width: 680px;
    padding: 20px;
    border: 0;
    border-radius: 20px;
    background: var(--background);
    color: inherit;

    &::backdrop {
      background: rgb(0 0 0 / 40%);
    }

    label {
      display: grid;
      gap: 6px;
      margin-bottom: 14px;
    }

    textarea {
      font: 13px/19px monospace;
      resize: vertical;
    }
  }
}

/* A window that is narrowed after loading is filled by the running app. */
@media (max-width: 1099px) {
  .workbench aside {
    display: none;
  }

  .workbench iframe {
    width: 100%;
    height: 100%;
    border: 0;
    border-radius: 0;
    scale: 1 !important;
  }
}
