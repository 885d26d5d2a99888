import {useId, useRef, useState} from 'react';
import {useTheme} from '../../src/theme';
import './menu.css';

const FOCUS_STEPS = {ArrowDown: 1, ArrowUp: -1};

function moveFocus(event) {
  const step = FOCUS_STEPS[event.key];
  if (step) {
    event.preventDefault();
    const items = [...event.currentTarget.querySelectorAll('button')];
    items.at((items.indexOf(event.target) + step) % items.length).focus();
  }
}

/** The system's pop-up menu, drawn as a browser popover. See src/api/menu.js. */
export function Menu({title, actions, onSelect, accessibilityLabel, children}) {
  const {colors} = useTheme();
  const popoverId = useId();
  const popoverRef = useRef(null);
  const [isOpen, setIsOpen] = useState(false);

  function selectAction(action) {
    popoverRef.current.hidePopover();
    onSelect(action.id);
  }

  return (
    <div className="menu" onClick={event => event.stopPropagation()}>
      <button
        className="menu-trigger"
        aria-label={accessibilityLabel}
        aria-haspopup="menu"
        popoverTarget={popoverId}>
        {children}
      </button>
      <div
        ref={popoverRef}
        id={popoverId}
        className="menu-popover"
        style={{background: colors.surface, color: colors.text}}
        popover="auto"
        onBeforeToggle={event => setIsOpen(event.newState === 'open')}
        onToggle={event => event.target.querySelector('button')?.focus()}>
        {isOpen && title ? (
          <p style={{color: colors.textSecondary}}>{title}</p>
        ) : null}
        {isOpen ? (
          <div
            role="menu"
            aria-label={accessibilityLabel}
            onKeyDown={moveFocus}>
            {actions.map(action => (
              <button
                key={action.id}
                role="menuitem"
                aria-current={action.isSelected}
                style={action.isDestructive ? {color: colors.danger} : null}
                onClick={() => selectAction(action)}>
                {action.title}
              </button>
            ))}
          </div>
        ) : null}
      </div>
    </div>
  );
}
