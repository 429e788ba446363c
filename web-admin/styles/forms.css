button,
input,
select,
textarea {
  min-height: 44px;
  padding: 8px 12px;
  border: 1px solid var(--hint);
  border-radius: 12px;
  background: var(--card);
  color: inherit;
  font: inherit;
}
button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 6px;
  padding-inline: 16px;
  border-color: var(--border);
  font-weight: 600;
  cursor: pointer;
}
button:hover {
  filter: brightness(0.95);
}
button:active {
  filter: brightness(0.88);
}
button:disabled {
  opacity: 0.55;
  cursor: default;
}
.primary {
  border-color: var(--green);
  background: var(--green);
  color: var(--onGreen);
}
.primary:disabled {
  border-color: var(--border);
  background: var(--border);
  color: var(--hintOnWell);
}
.more {
  align-self: center;
}
.row-actions {
  display: flex;
  justify-content: end;
}
.quiet,
.row-actions > * {
  display: inline-flex;
  align-items: center;
  min-height: 44px;
  padding: 0 8px;
  border: 0;
  background: none;
  color: var(--green);
  font-weight: 600;
  text-decoration: none;
  white-space: nowrap;
}
.quiet:hover,
.row-actions > :hover {
  text-decoration: underline;
}

.field {
  display: flex;
  flex-direction: column;
  gap: 4px;
  min-width: 0;
}
.field > :is(input, select, textarea) {
  width: 100%;
}
.field label,
legend,
summary {
  padding: 0;
  font-size: 0.875rem;
  font-weight: 600;
}
summary {
  padding: 8px 0;
  cursor: pointer;
}
textarea {
  resize: vertical;
}
fieldset {
  min-width: 0;
  padding: 0;
  border: 0;
}
[aria-invalid='true'] {
  border-color: var(--danger);
}
.field-error {
  color: var(--danger);
}
.choice {
  display: flex;
  align-items: center;
  gap: 8px;
  min-height: 32px;
}
.choice input {
  width: 20px;
  min-height: 20px;
  accent-color: var(--green);
}
.choice-list {
  max-height: 15rem;
  margin-top: 6px;
  overflow-y: auto;
  border: 1px solid var(--border);
  border-radius: 12px;
}
.choice-list .choice {
  gap: 12px;
  padding: 8px 12px;
}
.choice-list span {
  flex: 1;
  display: grid;
  overflow-wrap: anywhere;
}
.part {
  gap: 8px;
  padding: 0 16px 16px;
  border: 1px solid var(--border);
  border-radius: 16px;
}
.part > legend {
  padding: 0 6px;
}
.part > .row-actions {
  margin: -8px 0 -16px;
  font-size: 0.875rem;
}
.picture {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 12px;
}
.picture img {
  max-width: 10rem;
  height: 6rem;
  border-radius: 12px;
  object-fit: contain;
}

dialog {
  width: 34rem;
  margin: auto;
  padding: 0;
  border: 0;
  border-radius: 20px;
  color: inherit;
  scroll-padding-bottom: 10rem;
}
dialog.wide {
  width: 52rem;
}
dialog::backdrop {
  background: color-mix(in srgb, var(--text) 55%, transparent);
}
dialog form > * {
  padding: 20px 24px 0;
}
dialog footer {
  position: sticky;
  bottom: 0;
  display: grid;
  gap: 12px;
  margin-top: 20px;
  padding: 16px 24px;
  border-top: 1px solid var(--border);
  background: var(--card);
}
dialog footer .actions {
  justify-content: end;
}
