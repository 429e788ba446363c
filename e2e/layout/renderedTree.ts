// These functions run in the page, so they use nothing from outside their bodies.

export interface Box {
  left: number;
  width: number;
  height: number;
}

export interface RenderedNode {
  /** Computed values, in which `auto` and percentages are not yet resolved. */
  style: Record<string, string>;
  /** As Chromium drew it. */
  box: Box;
  /** `id` finds a copy of the element, to measure at another width. */
  text?: { id: number; content: string };
  /** Left out of a text, a field, a drawing or the map, whose insides Yoga does not lay out. */
  children?: RenderedNode[];
}

declare global {
  interface Window {
    renderedTexts: HTMLElement[];
  }
}

/** One tree for each part that the navigator places: the screen, the tab bar and a dialog. */
export function readRenderedTrees(properties: string[]): RenderedNode[] {
  const texts: HTMLElement[] = (window.renderedTexts = []);
  const styled: [Element, RenderedNode][] = [];

  function read(element: Element): RenderedNode {
    const { left, width, height } = element.getBoundingClientRect();
    const node: RenderedNode = { style: {}, box: { left, width, height } };
    styled.push([element, node]);
    if (element.matches('[dir=auto]:not(input)')) {
      node.text = { id: texts.push(element.cloneNode(true) as HTMLElement) - 1, content: element.textContent };
    } else if (getComputedStyle(element).display === 'flex') {
      node.children = [...element.children].filter((child) => child.checkVisibility()).map(read);
    }
    return node;
  }

  const trees = [...document.querySelectorAll('[role=main], [role=navigation], [aria-modal=true]')]
    .filter((root) => root.checkVisibility({ visibilityProperty: true }))
    .map(read);

  // A browser lets a text shrink unless told not to, and React Native only if told to.
  const nativeDefaults = new CSSStyleSheet();
  nativeDefaults.replaceSync(':where(*) { flex-shrink: 0 }');
  document.adoptedStyleSheets = [nativeDefaults];
  for (const [element, { style }] of styled) {
    const computed = element.computedStyleMap();
    for (const name of properties) style[name] = String(computed.get(name));
  }
  document.adoptedStyleSheets = [];
  return trees;
}

/** The size of each text's content when it may be `maxWidth` wide, or as wide as it likes. */
export function measureTexts(requests: { id: number; maxWidth: number | null }[]): Omit<Box, 'left'>[] {
  return requests.map(({ id, maxWidth }) => {
    const copy = window.renderedTexts[id]!;
    Object.assign(copy.style, { position: 'fixed', padding: 0, border: 0, height: 'auto', minHeight: 0 });
    Object.assign(copy.style, {
      width: 'max-content',
      minWidth: 0,
      maxWidth: maxWidth === null ? 'none' : `${maxWidth}px`,
    });
    document.body.append(copy);
    const { width, height } = copy.getBoundingClientRect();
    copy.remove();
    return { width, height };
  });
}
