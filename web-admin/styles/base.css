/* The colours are set from the contract's palette, in main.tsx. */
* {
  box-sizing: border-box;
  margin: 0;
}
[hidden] {
  display: none !important;
}
body {
  background: var(--page);
  color: var(--text);
  font:
    1rem/1.45 system-ui,
    sans-serif;
  overflow-wrap: break-word;
}
h1 {
  font-size: 1.5rem;
  font-weight: 800;
}
h2 {
  font-size: 1.125rem;
}
h3 {
  font-size: 1rem;
}
small {
  display: block;
  font-size: 0.875rem;
}
small,
.hint {
  color: var(--hint);
}
a {
  color: var(--green);
}
svg {
  flex: none;
}
progress {
  display: block;
  margin: 32px auto;
  accent-color: var(--green);
}
:focus-visible {
  outline: 3px solid var(--brightGreen);
  outline-offset: 1px;
}

.stack {
  display: flex;
  flex-direction: column;
  gap: 16px;
  min-width: 0;
}
.card {
  padding: 20px;
  border: 1px solid var(--border);
  border-radius: 20px;
  background: var(--card);
}
.empty {
  padding: 40px 20px;
  color: var(--hint);
  text-align: center;
}
.pill {
  display: inline-block;
  margin: 2px 4px 2px 0;
  padding: 2px 10px;
  border-radius: 999px;
  font-size: 0.8125rem;
  font-weight: 600;
  white-space: nowrap;
}
.pill::first-letter,
.field-error::first-letter,
legend::first-letter {
  text-transform: uppercase;
}
.error-notice,
.warning {
  display: flex;
  align-items: center;
  gap: 10px;
  padding: 12px 16px;
  border-radius: 16px;
  background: var(--dangerTint);
  color: var(--danger);
}
.warning {
  flex-wrap: wrap;
}
.error-notice p,
.warning p {
  flex: 1;
  min-width: 0;
}

.table {
  padding: 0;
  overflow-x: auto;
}
table {
  width: 100%;
  border-collapse: collapse;
  font-size: 0.9375rem;
}
th,
td {
  max-width: 26rem;
  padding: 10px 16px;
  text-align: left;
}
th {
  background: var(--well);
  color: var(--hintOnWell);
  font-size: 0.8125rem;
  white-space: nowrap;
}
td {
  border-top: 1px solid var(--border);
}
td strong {
  font-weight: 600;
}
table:has(.row-actions) th:last-child {
  text-align: right;
}
