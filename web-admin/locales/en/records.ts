export const records = {
  search: 'Search',
  import: 'Import',
  edit: 'Edit',
  retire: 'Retire',
  delete: 'Delete',
  bringBack: 'Bring back',
  actionOn: '{{action}} {{name}}',
  question: '{{action}} “{{name}}”?',
  noMatch: 'Nothing matches. Try fewer letters.',
  empty: 'Nothing here yet. Choose “{{add}}”.',
  emptyOrImport: 'Nothing here yet. Choose “{{add}}” or “Import”.',
};
