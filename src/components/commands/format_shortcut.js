import {i18n} from '../../locales';

/** Returns "⇧⌘F" or "Ctrl+Shift+F", as the platform writes it. */
export function formatShortcut({key, modifiers}, {primaryModifierLabel}) {
  const hasShift = modifiers.includes('shift');
  if (primaryModifierLabel === '⌘') {
    return `${hasShift ? '⇧' : ''}⌘${key.toUpperCase()}`;
  }
  return [
    primaryModifierLabel,
    hasShift && i18n.t('shortcuts.keys.shift'),
    key.toUpperCase(),
  ]
    .filter(Boolean)
    .join('+');
}
