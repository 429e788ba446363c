.shell {
  display: grid;
  grid-template-columns: 240px minmax(0, 1fr);
  min-height: 100dvh;
}
.shell main {
  padding: 32px;
}
.sidebar {
  position: sticky;
  top: 0;
  display: flex;
  flex-direction: column;
  gap: 24px;
  height: 100dvh;
  padding: 24px 16px;
  overflow-y: auto;
  background: var(--text);
  color: var(--onGreen);
}
.sidebar nav {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 2px;
}
.sidebar a,
.sidebar button {
  display: flex;
  align-items: center;
  justify-content: start;
  gap: 12px;
  min-height: 44px;
  padding: 0 12px;
  border: 0;
  border-radius: 12px;
  background: none;
  color: var(--border);
  font-weight: 500;
  text-decoration: none;
}
.sidebar :is(a, button):hover {
  background: var(--hintOnWell);
}
.sidebar a.active {
  background: var(--green);
  color: var(--onGreen);
}
.sidebar small {
  padding: 0 12px;
  color: var(--border);
}
.languages {
  display: flex;
  justify-content: end;
}
.sidebar .languages {
  justify-content: start;
  font-size: 0.875rem;
}
.phone-frame .languages {
  margin: -16px -8px 0 0;
}
.brand {
  display: flex;
  align-items: center;
  gap: 10px;
  font-weight: 800;
}
.brand svg {
  width: 36px;
  height: 36px;
  padding: 6px;
  border-radius: 12px;
  background: var(--onGreen);
  color: var(--green);
}

.heading,
.actions {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 12px;
}
.heading {
  justify-content: space-between;
}
.heading > :first-child {
  flex: 1 1 20rem;
}
.stats,
.pair {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, var(--least)), 1fr));
  gap: 16px;
}
.stats {
  --least: 12.5rem;
}
.pair {
  --least: 12rem;
}
.stat {
  display: flex;
  align-items: center;
  gap: 14px;
  padding: 16px;
  font-size: 0.875rem;
}
.stat svg {
  width: 48px;
  height: 48px;
  padding: 11px;
  border-radius: 12px;
}
.stat strong {
  display: block;
  font-size: 1.75rem;
  font-weight: 800;
  line-height: 1.2;
}

.phone-frame > header {
  display: flex;
  justify-content: center;
  padding: 24px 20px;
  border-radius: 0 0 24px 24px;
  background: var(--green);
  color: var(--onGreen);
  font-size: 1.25rem;
}
.phone-frame main {
  max-width: 30rem;
  margin: auto;
  padding: 20px;
}
.phone-frame .sign-out {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  margin-top: 32px;
  overflow-wrap: anywhere;
}
.narrow-page {
  max-width: 30rem;
}
.narrow-page .card :is(input, button) {
  min-height: 56px;
  border-radius: 16px;
  font-size: 1.125rem;
}
.narrow-page h2 {
  font-size: 1.5rem;
}
.narrow-page .card .code {
  font-family: ui-monospace, monospace;
  font-size: 1.375rem;
  letter-spacing: 0.12em;
  text-transform: uppercase;
}
.verdict {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 16px;
  border-radius: 16px;
  font-size: 1.25rem;
  font-weight: 700;
}
.verdict svg {
  font-size: 2rem;
}

@media (width < 800px) {
  .shell {
    display: block;
  }
  .shell main {
    padding: 20px;
  }
  .sidebar {
    position: static;
    flex-flow: row wrap;
    justify-content: space-between;
    gap: 8px;
    height: auto;
    padding: 12px;
  }
  .sidebar nav {
    flex: 0 0 100%;
    flex-direction: row;
    order: 1;
    overflow-x: auto;
    white-space: nowrap;
  }
  .sidebar > div {
    display: flex;
  }
  .sidebar small {
    display: none;
  }
}
