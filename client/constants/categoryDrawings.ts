import type { Category } from '@recycling/contract';

// A bottle, a newspaper, a jar and a can, on a grid of 48.
export const categoryDrawings: Record<Category, { body: string; accent: string; lines: string }> = {
  plastic: {
    body: 'M20.5 9h7v2.5c0 2 6.5 4 6.5 9.5v19a4 4 0 0 1-4 4H18a4 4 0 0 1-4-4V21c0-5.5 6.5-7.5 6.5-9.5z',
    accent: 'M14 24h20v10H14z',
    lines: 'M20.5 4.5h7M14 24h20M14 34h20',
  },
  paper: {
    body: 'M13 9h29v26a5 5 0 0 1-5 5H10a4 4 0 0 1-4-4V19h7z',
    accent: 'M19 15h17v8H19z',
    lines: 'M13 19v17a3.5 4 0 0 1-3 4M19 15h17v8H19zM19 28.5h17M19 34h11',
  },
  glass: {
    body: 'M13 6h22v7h-2c0 3 5 3.5 5 9v15a6 6 0 0 1-6 6H16a6 6 0 0 1-6-6V22c0-5.5 5-6 5-9h-2z',
    accent: 'M13 6h22v7H13z',
    lines: 'M15 13h18M16.5 24v8M16.5 36.5v.1',
  },
  metal: {
    body: 'M15 7h18v2l3 5v23l-3 6H15l-3-6V14l3-5z',
    accent: 'M12 29c8-9 16 2 24-7v15H12z',
    lines: 'M12 14h24M12 37h24M12 29c8-9 16 2 24-7M23 7l5-3.5',
  },
};
