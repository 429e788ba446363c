/** Runs in the page. Names each word that is split between lines, and each text that leaves a box that holds it. */
export function findTextFaults(): string[] {
  const texts = [...document.querySelectorAll('[dir=auto]:not(input)')].filter(
    (text) => text.checkVisibility({ visibilityProperty: true }) && !text.closest('.leaflet-container'),
  );

  function splitWords(text: Element): string[] {
    return [...text.childNodes].flatMap((node) =>
      // An address or a code may be longer than any line.
      [...(node.nodeValue ?? '').matchAll(/(?<![\w@.])\p{L}\p{Ll}+(?![\p{L}\d]*[@\d])/gu)].flatMap(
        ({ 0: word, index }) => {
          const range = new Range();
          range.setStart(node, index);
          range.setEnd(node, index + word.length);
          return range.getClientRects().length > 1 ? [`"${word}" is split between lines`] : [];
        },
      ),
    );
  }

  function overflows(text: Element): boolean {
    const { left, right } = text.getBoundingClientRect();
    for (let holder = text.parentElement; holder; holder = holder.parentElement) {
      const box = holder.getBoundingClientRect();
      if (box.width > 0 && (left < box.left - 1 || right > box.right + 1)) return true;
    }
    return false;
  }

  return texts.flatMap((text) => [
    ...splitWords(text),
    ...(/[\p{L}\d]/u.test(text.textContent) && overflows(text) ? [`"${text.textContent}" leaves its box`] : []),
  ]);
}
