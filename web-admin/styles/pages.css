.section {
  margin-top: 8px;
  gap: 12px;
}
.filters {
  display: flex;
  flex-wrap: wrap;
  align-items: start;
  gap: 12px;
}
.filters > .field {
  flex: 1 1 12rem;
}
/* Level with the fields' boxes, under their labels. */
.filters > :is(button, small) {
  margin-top: calc(0.875rem * 1.45 + 4px);
}
.filters > small {
  flex: 1 1 12rem;
  align-content: center;
  min-height: 44px;
}
main button[aria-pressed='true'] {
  border-color: var(--text);
  background: var(--text);
  color: var(--onGreen);
}
dialog:has(.destructive) .primary:enabled {
  border-color: var(--danger);
  background: var(--danger);
}
.record-link {
  font-weight: 600;
  text-decoration: none;
}
.record-link:hover {
  text-decoration: underline;
}
.record-link small {
  display: inline;
  font-weight: 400;
}
.row-actions.wrapping {
  flex-wrap: wrap;
}
td:has(> .wrapping) {
  max-width: none;
}
td summary {
  white-space: nowrap;
}
details .record-link {
  line-height: 24px;
}
.scan {
  margin-bottom: 8px;
}
.third-and-rest {
  display: flex;
  flex-wrap: wrap;
  gap: 16px;
}
.third-and-rest > :first-child {
  flex: 1 1 16rem;
}
.third-and-rest > :last-child {
  flex: 2 1 28rem;
}
.gauge {
  display: flex;
  flex-wrap: wrap;
  justify-content: space-between;
  gap: 4px;
  font-size: 0.9375rem;
}
.gauge span {
  display: block;
  width: 100%;
  height: 8px;
  border-radius: 4px;
  background: var(--border);
}
.facts {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(10rem, 1fr));
  gap: 12px 16px;
}
.facts dt {
  color: var(--hint);
  font-size: 0.875rem;
}
.facts dd {
  font-weight: 600;
  overflow-wrap: anywhere;
}
.tick-box {
  display: block;
  width: 1.1em;
  height: 1.1em;
  border: 1.5px solid var(--hint);
  border-radius: 3px;
}
.report :is(th, td):not(:first-child) {
  width: 19%;
  font-variant-numeric: tabular-nums;
  text-align: right;
}

@media print {
  @page {
    margin: 14mm;
  }
  html {
    font-size: 10pt;
  }
  body {
    background: none;
  }
  .shell {
    display: block;
    min-height: 0;
  }
  .shell main {
    padding: 0;
  }
  .sidebar,
  .filters,
  .exports,
  .screen-only,
  main:has(> dialog[open]) > :not(dialog),
  dialog::backdrop,
  dialog :is(h2, footer),
  .stat svg,
  button {
    display: none;
  }
  dialog {
    max-height: none;
    margin-top: 0;
  }
  a {
    color: inherit;
  }
  .card {
    border-radius: 0;
  }
  .table {
    overflow: visible;
  }
  th,
  td {
    padding: 3px 8px;
  }
  tr,
  .stat {
    break-inside: avoid;
  }
  .heading {
    break-after: avoid;
  }
  .stats {
    --least: 8rem;
  }
}
