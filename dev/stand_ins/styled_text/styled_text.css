.styled-text {
  box-sizing: border-box;
  position: absolute;
  inset: 0;
  overflow: hidden auto;
  outline: none;
  overflow-wrap: break-word;
  font-synthesis: none;
  scrollbar-width: none;
}

/* Containment lets the browser reuse the paint of unchanged paragraphs. */
.styled-text p {
  contain: layout;
  margin: 0;
  white-space: pre-wrap;
}

.styled-text p + p {
  margin-top: var(--paragraph-gap);
}

.styled-text ::selection {
  background: color-mix(in srgb, var(--selection-color) 25%, transparent);
}

.styled-text[data-empty='true']::before {
  content: attr(aria-placeholder);
  position: absolute;
  padding-right: inherit;
  color: var(--placeholder-color);
  pointer-events: none;
}
