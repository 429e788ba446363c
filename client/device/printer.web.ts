import type { printer as phonePrinter } from './printer';

const id = 'printed';

// A mobile browser cannot print an iframe, so the sheet is added to this page, and all else is hidden in print.
const style = `<style>
  #${id} { display: none }
  @media print {
    html, body { height: auto !important; overflow: visible !important; background: none !important }
    body > :not(#${id}) { display: none !important }
    #${id} { display: block }
  }
</style>`;

export const printer: typeof phonePrinter = {
  async print(html) {
    printer.clear();
    // It stays afterwards, since some browsers draw the page only once `print` has returned.
    document.body.insertAdjacentHTML('beforeend', `<div id="${id}">${style}${html}</div>`);
    print();
  },
  clear: () => document.getElementById(id)?.remove(),
};
