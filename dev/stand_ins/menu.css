.menu,
.menu-trigger {
  display: flex;
  flex-direction: column;
}

.menu button {
  padding: 0;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  text-align: start;
  cursor: pointer;
}

/* The native menu takes every touch of its children. */
.menu-trigger * {
  pointer-events: none !important;
}

.menu-trigger:active {
  opacity: 0.6;
}

.menu-popover {
  inset: auto;
  position-area: bottom span-left;
  position-try-fallbacks:
    flip-inline,
    flip-block,
    flip-block flip-inline,
    span-all;
  width: 220px;
  max-height: 80vh;
  margin: 4px 0;
  padding: 6px 0;
  border: 0;
  border-radius: 14px;
  box-shadow:
    0 0 0 1px rgb(128 128 128 / 18%),
    0 12px 40px rgb(0 0 0 / 22%);
  font: 16px/20px 'Inter-Regular';
}

.menu-popover p {
  margin: 6px 16px;
  font-size: 13px;
}

.menu .menu-popover button {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  width: 100%;
  min-height: 44px;
  padding: 6px 16px;
  outline: none;
  overflow-wrap: anywhere;
}

.menu .menu-popover button:is(:hover, :focus-visible) {
  background: rgb(128 128 128 / 12%);
}

.menu-popover [aria-current='true']::after {
  content: '✓' / '';
}
