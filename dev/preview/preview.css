body {
  background: #0a0b0d;
}

/* Rules for elements are limited to `aside`, so that none reaches the app's own views. */
.preview {
  display: grid;
  grid-template: 100% / 332px minmax(460px, 720px) 332px;
  justify-content: safe center;
  width: 100%;
  height: 100%;
  overflow: auto;
  background: radial-gradient(circle at center, #262a31, #0a0b0d 70%);
  color-scheme: dark;
  /* Unhinted glyphs have the widths that they have on a device. */
  text-rendering: geometricPrecision;
}

.preview aside {
  display: grid;
  align-content: safe center;
  gap: 10px;
  padding: 16px;
  overflow-y: auto;
  color: var(--text);
  font: 15px var(--font-medium);
  scrollbar-width: thin;

  h1,
  h2,
  p {
    margin: 0;
  }
  h1 {
    font: 28px var(--font-display);
  }
  h2 {
    font: 16px var(--font-semiBold);
  }
  header {
    padding: 0 4px 6px;
  }
  header p,
  small {
    color: var(--secondary);
    font: 13px/1.35 var(--font-medium);
  }

  .card {
    display: grid;
    gap: 10px;
    padding: 14px 16px 16px;
    border-radius: 22px;
    background: var(--card);
    box-shadow: inset 0 0 0 1px #ffffff0d;
  }
  .row {
    display: flex;
    align-items: center;
    justify-content: space-between;
    gap: 12px;
  }
  .buttons {
    display: grid;
    grid-template-columns: 1fr 1fr;
    gap: 6px;
  }
  .buttons :nth-child(odd):last-child {
    grid-column: span 2;
  }
  .buttons.single-row {
    grid-auto-columns: 1fr;
    grid-auto-flow: column;
  }
  .instruction {
    min-height: 3lh;
    font: 22px/1.15 var(--font-display);
  }
  .rep-count {
    min-width: 60px;
  }

  button,
  label,
  input {
    cursor: pointer;
    text-rendering: inherit;
  }
  button {
    height: 36px;
    border: 0;
    border-radius: 999px;
    background: var(--control);
    color: inherit;
    font: 14px var(--font-semiBold);
  }
  button:enabled:hover,
  .option:hover {
    filter: brightness(1.15);
  }
  button:enabled:active {
    opacity: 0.6;
  }
  button.primary {
    position: relative;
    height: 52px;
    overflow: hidden;
    font-size: 17px;
  }
  button.primary:enabled {
    background: var(--accent);
    color: var(--onAccent);
  }
  button.primary span {
    position: relative;
  }
  button:disabled {
    color: var(--inactive);
    cursor: default;
  }
  button:disabled:has(progress) {
    color: var(--text);
  }
  .destructive {
    color: var(--destructive);
  }

  progress {
    position: absolute;
    inset: 0;
    width: 100%;
    height: 100%;
    border: 0;
    background: none;
    appearance: none;
  }
  progress::-webkit-progress-bar {
    background: none;
  }
  progress::-webkit-progress-value {
    background: var(--accentDim);
  }
  progress::-moz-progress-bar {
    background: var(--accentDim);
  }

  [type='range'] {
    flex: 1;
    accent-color: var(--accent);
  }

  [role='switch'] {
    width: 40px;
    height: 24px;
    margin: 0;
    border-radius: 999px;
    background: radial-gradient(circle, currentColor 8px, transparent 9px) left / 24px no-repeat
      var(--selected);
    color: var(--secondary);
    appearance: none;
    transition: background-position 120ms;
  }
  [role='switch']:checked {
    background-color: var(--accent);
    background-position: right;
    color: var(--onAccent);
  }

  .option {
    position: relative;
    display: grid;
    justify-items: center;
    font: 14px var(--font-semiBold);
  }
  .option input {
    position: absolute;
    inset: 0;
    width: 100%;
    height: 100%;
    margin: 0;
    border-radius: inherit;
    appearance: none;
  }

  .segments {
    display: flex;
    padding: 3px;
    border-radius: 999px;
    background: var(--background);
  }
  .segments .option {
    padding: 6px 14px;
    border-radius: 999px;
  }
  .segments .option:has(:checked) {
    background: var(--selected);
  }

  .device-options {
    display: grid;
    grid-template-columns: repeat(6, 1fr);
    gap: 6px;
  }
  .device-options .option {
    grid-column: span 2;
    padding: 10px 0 8px;
    border-radius: 14px;
    background: var(--control);
  }
  .device-options .option:has(.phone) {
    grid-column: span 3;
  }
  .device-options .option:has(:checked) {
    box-shadow: inset 0 0 0 2px;
    color: var(--accent);
  }
  .outline {
    box-sizing: border-box;
    height: 24px;
    margin-bottom: 5px;
    border: 2px solid;
    border-radius: 3px;
  }
  .outline.round-watch {
    border-radius: 50%;
  }
  .outline.rectangular-watch {
    border-radius: 6px;
  }
}
