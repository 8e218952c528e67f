@font-face {
  font-family: Onest;
  font-weight: 400 600;
  font-display: swap;
  src: url('fonts/onest.woff2');
}

@font-face {
  font-family: 'Young Serif';
  font-display: swap;
  src: url('fonts/young-serif.woff2');
}

:root {
  --primary: #0b5d4b;
  --on-primary: #ffffff;
  --background: #f5f7f6;
  --surface: #ffffff;
  --on-surface: #12211d;
  --on-surface-variant: #55645f;
  --outline-variant: #dde3e0;
  color-scheme: light dark;
  background: var(--surface);
}

@media (prefers-color-scheme: dark) {
  :root {
    --primary: #7fd9b9;
    --on-primary: #04281f;
    --background: #0d1412;
    --surface: #17201d;
    --on-surface: #edf3f0;
    --on-surface-variant: #a1b1ab;
    --outline-variant: #2c3935;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  background: var(--surface);
  color: var(--on-surface-variant);
  font:
    1rem/1.5 Onest,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

@media (min-width: 600px) {
  :root {
    background: var(--background);
  }

  body {
    max-width: 560px;
    margin: 48px auto;
    border: 1px solid var(--outline-variant);
    border-radius: 24px;
    contain: paint;
  }
}

header {
  display: flex;
  align-items: end;
  justify-content: space-between;
  background: #0b5d4b;
}

.brand {
  align-self: center;
  padding-left: clamp(20px, 5vw, 32px);
  color: #ffffff;
  font-size: 1.125rem;
  font-weight: 600;
}

.badge {
  margin-left: 4px;
  padding: 4px 8px;
  border-radius: 6px;
  background: #ffd05a;
  color: #12211d;
  font-size: 0.75rem;
  font-weight: 500;
  vertical-align: 2px;
}

main {
  display: grid;
  gap: 16px;
  padding: 28px clamp(20px, 5vw, 32px) 32px;
}

h1,
h2,
dd,
strong {
  color: var(--on-surface);
  font-weight: 600;
}

h1 {
  font:
    2.125rem/1.24 'Young Serif',
    serif;
  letter-spacing: -0.01em;
}

h2 {
  margin-bottom: 4px;
  font-size: 1rem;
}

.price strong {
  margin-right: 4px;
  font-size: 2.5rem;
  line-height: 1.2;
  letter-spacing: -0.02em;
}

dl div {
  display: flex;
  flex-wrap: wrap;
  justify-content: space-between;
  gap: 0 16px;
  padding: 12px 0;
  border-top: 1px solid var(--outline-variant);
}

dd {
  user-select: all;
}

section {
  padding: 16px;
  border-radius: 16px;
  background: var(--background);
  white-space: pre-line;
}

button {
  width: 100%;
  min-height: 52px;
  border: 0;
  border-radius: 12px;
  background: var(--primary);
  color: var(--on-primary);
  font: inherit;
  font-weight: 500;
  cursor: pointer;
}

button:active {
  transform: scale(0.98);
}

button:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}

small {
  font-size: 0.875rem;
}
