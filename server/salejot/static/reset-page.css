@font-face {
  font-family: Commissioner;
  font-weight: 100 900;
  font-display: swap;
  src: url('fonts/commissioner-latin.woff2') format('woff2');
}

:root {
  color-scheme: light dark;
  --background: #ffffff;
  --surface: #ffffff;
  --border: #e5e5ea;
  --text-primary: #252233;
  --text-secondary: #63676f;
  --primary: #252233;
  --on-primary: #ffffff;
  --success-text: #067a55;
  --success-background: #ddfcef;
  --warning-text: #6e4a00;
  --warning-background: #fff4d6;
  --danger-text: #be2b37;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #14131c;
    --surface: #211f2e;
    --border: #37354a;
    --text-primary: #f5f5fa;
    --text-secondary: #abaabc;
    --primary: #53efae;
    --on-primary: #252233;
    --success-text: #53efae;
    --success-background: #173a31;
    --warning-text: #f0bf54;
    --warning-background: #3d3216;
    --danger-text: #fca1a2;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}

body {
  background: url('ribbon.svg') top / 100% 600px no-repeat var(--background);
  color: var(--text-primary);
  font: 400 1rem/1.375 Commissioner, system-ui, sans-serif;
}

main {
  max-width: 420px;
  margin: 0 auto;
  padding: min(11vh, 120px) 28px 32px;
  text-align: center;
  text-wrap: balance;
  overflow-wrap: anywhere;
}

h1 {
  margin-bottom: 8px;
  font-size: 1.75rem;
  line-height: 1.2;
}

p {
  color: var(--text-secondary);
}

strong {
  color: var(--text-primary);
  font-weight: 600;
}

svg {
  fill: none;
  stroke: currentColor;
  stroke-width: 2.25;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.brand {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 10px;
  margin-bottom: 32px;
  font-size: 1.625rem;
  font-weight: 700;
}

.status-icon {
  width: 88px;
  height: 88px;
  margin-bottom: 16px;
  padding: 24px;
  border-radius: 50%;
}

.status-icon.success {
  background: var(--success-background);
  color: var(--success-text);
}

.status-icon.warning {
  background: var(--warning-background);
  color: var(--warning-text);
}

.next-step {
  margin-top: 24px;
  padding: 16px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--surface);
}

form {
  margin-top: 32px;
  text-align: left;
}

label {
  font-size: 0.875rem;
  font-weight: 600;
}

.field {
  position: relative;
  margin: 6px 0 8px;
}

.field input {
  width: 100%;
  min-height: 52px;
  padding: 0 52px 0 16px;
  border: 1px solid var(--border);
  border-radius: 12px;
  outline-offset: -2px;
  background: var(--surface);
  color: inherit;
  font: inherit;
}

.field input[aria-invalid='true'] {
  outline: 2px solid var(--danger-text);
}

.hint {
  font-size: 0.875rem;
}

.hint[role='alert'] {
  color: var(--danger-text);
  font-weight: 500;
}

button {
  border: 0;
  font: inherit;
  cursor: pointer;
}

button:active {
  opacity: 0.8;
}

.visibility-toggle {
  position: absolute;
  inset: 0 4px 0 auto;
  width: 44px;
  height: 44px;
  margin: auto;
  padding: 11px;
  border-radius: 8px;
  background: none;
  color: var(--text-secondary);
}

.visibility-toggle[aria-pressed='false'] .slash {
  display: none;
}

button[type='submit'] {
  width: 100%;
  min-height: 54px;
  margin-top: 24px;
  border-radius: 16px;
  background: var(--primary);
  color: var(--on-primary);
  font-weight: 600;
}
