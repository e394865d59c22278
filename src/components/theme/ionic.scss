// Ionic's own parts, drawn with our tokens. The html prefix outranks Ionic's defaults.
html:root {
  --ion-font-family: var(--font);
  --ion-background-color: var(--color-ground);
  --ion-text-color: var(--color-text);
  --ion-color-primary: var(--color-accent);
  --ion-color-primary-contrast: var(--color-on-accent);
  --ion-color-danger: var(--color-danger);
  --ion-overlay-background-color: var(--color-raised);
  --ion-tab-bar-background: var(--color-surface);
  --ion-tab-bar-border-color: var(--color-line);
  --ion-tab-bar-color: var(--color-muted);
  --ion-tab-bar-color-selected: var(--color-accent);
}

ion-app.ion-page {
  max-width: var(--column);
  margin-inline: auto;
  box-shadow: 0 0 0 1px var(--color-line);
}

ion-icon {
  flex: none;
}

html ion-modal {
  --width: 100%;
  --height: 100%;
  --border-radius: 0;
}

html ion-toast {
  --background: var(--color-text);
  --color: var(--color-surface);
  --button-color: var(--color-surface);
  --border-radius: var(--radius-control);
  // Clear of the tab bar and the comment box.
  --end: 16px;
  --start: 16px;
  translate: 0 -64px;
  font-weight: 500;

  // It lies over the floating button, which must stay usable.
  &.passive::part(container) {
    pointer-events: none;
  }
}

html ion-alert.ios {
  --max-width: 300px;
  --backdrop-opacity: 0.45;

  .alert-wrapper {
    border-radius: var(--radius-card);
  }

  .alert-head {
    padding-top: 16px;
  }

  .alert-message {
    color: var(--color-muted);
    font-size: var(--text-secondary);
    white-space: pre-line;
  }

  .alert-button {
    height: auto;
    min-height: 50px;
    border-color: var(--color-line);
    font-size: var(--text-body);
  }

  .alert-button-role-cancel {
    color: var(--color-muted);
  }
}

html ion-action-sheet.ios {
  --background: var(--color-raised);
  --button-background-selected: var(--color-raised);
  --button-color: var(--color-text);
  --color: var(--color-muted);

  .action-sheet-group {
    border-radius: var(--radius-card);
  }

  .action-sheet-group .action-sheet-button {
    font-size: var(--text-title);
  }

  .action-sheet-button:not(.action-sheet-cancel, :first-child) {
    border-top: var(--hairline);
  }

  .action-sheet-group .action-sheet-icon {
    margin-inline-end: 8px;
    font-size: 1.25rem;
  }
}
