/* page.ts sets the colour variables from the contract's palette. */
* {
  box-sizing: border-box;
}
[hidden] {
  display: none !important;
}
body {
  margin: 0;
  background: var(--page);
  color: var(--text);
  font:
    16px/1.45 system-ui,
    sans-serif;
}
main {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  align-items: flex-start;
  gap: 32px;
  padding: 20px;
}
h1 {
  margin: 0;
  font-size: 24px;
  font-weight: 800;
}
h2 {
  margin: 0;
  font-size: 18px;
  font-weight: 700;
}
p {
  margin: 0;
  color: var(--hint);
}

#phone {
  flex: none;
  width: min(406px, 100%);
  height: clamp(600px, 100vh - 40px, 860px);
  border: 8px solid var(--text);
  border-radius: 36px;
  background: var(--card);
}
.desk {
  flex: 1 1 340px;
  max-width: 720px;
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(280px, 1fr));
  gap: 16px;
}
.desk header,
.bin {
  grid-column: 1 / -1;
}
section {
  display: grid;
  align-content: start;
  gap: 12px;
  padding: 20px;
  background: var(--card);
  border: 1px solid var(--border);
  border-radius: 20px;
}

.row {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-end;
  gap: 8px;
}
.wide {
  flex: 1 1 220px;
  min-width: 0;
}
label {
  display: grid;
  gap: 4px;
  font-size: 14px;
  font-weight: 700;
}
.choice {
  display: flex;
  align-items: center;
  gap: 8px;
  font-weight: 400;
  font-size: 16px;
}
.choice input {
  width: 24px;
  height: 24px;
  min-height: 0;
  margin: 0;
  accent-color: var(--green);
}
input,
select,
button,
.button {
  min-height: 44px;
  padding: 0 14px;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: var(--card);
  color: var(--text);
  font:
    400 16px system-ui,
    sans-serif;
}
select,
#token {
  width: 100%;
}
#weight {
  width: 130px;
}
button,
.button {
  position: relative;
  align-content: center;
  background: var(--well);
  font-weight: 600;
  cursor: pointer;
}
button:active,
.button:active {
  opacity: 0.7;
}
.button:focus-within {
  outline: auto;
}
.button input {
  position: absolute;
  inset: 0;
  width: 100%;
  opacity: 0;
  cursor: pointer;
}
.primary,
[aria-pressed='true'] {
  background: var(--green);
  border-color: var(--green);
  color: var(--onGreen);
}
video {
  width: 100%;
  max-height: 240px;
  border-radius: 12px;
  background: var(--text);
}

#reply {
  min-height: 92px;
  padding: 12px 16px;
  border-radius: 12px;
  background: var(--tint, var(--well));
  color: var(--ink, var(--hintOnWell));
}
#held-bags {
  margin: 4px 0 0;
  padding-left: 20px;
  color: var(--hint);
}
#held-bags li::first-letter {
  text-transform: uppercase;
}
#exchange {
  margin: 4px 0 0;
  font-size: 13px;
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}
#trouble {
  color: var(--text);
  font-weight: 700;
}
#letters {
  margin: 0;
  padding: 0;
  list-style: none;
}
#letters li {
  display: flex;
  justify-content: space-between;
  align-items: center;
  gap: 12px;
  padding: 4px 0;
  color: var(--hint);
  overflow-wrap: anywhere;
}
#letters strong {
  flex: none;
  font:
    800 20px ui-monospace,
    monospace;
  user-select: all;
}
#letters li:first-child strong {
  color: var(--green);
}
#time {
  font-size: 20px;
  font-weight: 800;
}

main.card-page {
  display: grid;
  grid-template-columns: minmax(0, 180mm);
  justify-content: center;
}
.card-page header {
  display: grid;
  gap: 12px;
}
@media print {
  .card-page header {
    display: none;
  }
}
