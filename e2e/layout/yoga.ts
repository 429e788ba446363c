import type { Page } from '@playwright/test';
import Yoga, {
  Align,
  Edge,
  Errata,
  FlexDirection,
  Gutter,
  Justify,
  MeasureMode,
  type Node,
  Overflow,
  PositionType,
  Wrap,
} from 'yoga-layout';

import { type Box, measureTexts, readRenderedTrees, type RenderedNode } from './renderedTree';

const tolerance = 2;

// React Native keeps all of Yoga's old departures from CSS.
const config = Yoga.Config.create();
config.setErrata(Errata.All);
config.setPointScaleFactor(0);

type Length = number | `${number}%` | undefined;
type Setter = (node: Node, value: string) => void;

const toNumber = (value: string): number | undefined => (/\d/.test(value) ? parseFloat(value) : undefined);
const toLength = (value: string): Length => (value.endsWith('%') ? (value as Length) : toNumber(value));

/** CSS's `space-between` is Yoga's `SpaceBetween`. */
function toEnum<Value>(members: Record<string, Value | string>, keyword: string, otherwise: Value): Value {
  const name = keyword.replace(/(?:^|-)(\w)/g, (_, letter: string) => letter.toUpperCase());
  return (members[name] as Value | undefined) ?? otherwise;
}

const edges = { top: Edge.Top, right: Edge.Right, bottom: Edge.Bottom, left: Edge.Left };

const setters: Record<string, Setter> = {
  'flex-direction': (node, value) => node.setFlexDirection(toEnum(FlexDirection, value, FlexDirection.Column)),
  'flex-wrap': (node, value) => node.setFlexWrap(toEnum(Wrap, value, Wrap.NoWrap)),
  'justify-content': (node, value) => node.setJustifyContent(toEnum(Justify, value, Justify.FlexStart)),
  'align-content': (node, value) => node.setAlignContent(toEnum(Align, value, Align.FlexStart)),
  'align-items': (node, value) => node.setAlignItems(toEnum(Align, value, Align.Stretch)),
  'align-self': (node, value) => node.setAlignSelf(toEnum(Align, value, Align.Auto)),
  'flex-grow': (node, value) => node.setFlexGrow(toNumber(value)),
  'flex-shrink': (node, value) => node.setFlexShrink(toNumber(value)),
  'flex-basis'(node, value) {
    // This is what the web makes of `flex: 1`, which on a phone never shrinks.
    if (value === '0%') node.setFlexShrink(0);
    node.setFlexBasis(value === '0%' ? 0 : toLength(value));
  },
  width: (node, value) => node.setWidth(toLength(value)),
  height: (node, value) => node.setHeight(toLength(value)),
  // The web gives every view a minimum of 0, and a phone none.
  'min-width': (node, value) => node.setMinWidth(toLength(value) || undefined),
  'min-height': (node, value) => node.setMinHeight(toLength(value) || undefined),
  'max-width': (node, value) => node.setMaxWidth(toLength(value)),
  'max-height': (node, value) => node.setMaxHeight(toLength(value)),
  'aspect-ratio': (node, value) =>
    node.setAspectRatio(
      value === 'auto'
        ? undefined
        : value
            .split('/')
            .map(Number)
            .reduce((width, height) => width / height),
    ),
  'row-gap': (node, value) => node.setGap(Gutter.Row, toNumber(value)),
  'column-gap': (node, value) => node.setGap(Gutter.Column, toNumber(value)),
  'overflow-y': (node, value) => node.setOverflow(toEnum(Overflow, value, Overflow.Scroll)),
  position: (node, value) =>
    node.setPositionType(/absolute|fixed/.test(value) ? PositionType.Absolute : PositionType.Relative),
};
for (const [side, edge] of Object.entries(edges)) {
  setters[side] = (node, value) => node.setPosition(edge, toLength(value));
  setters[`margin-${side}`] = (node, value) => node.setMargin(edge, value === 'auto' ? value : toLength(value));
  setters[`padding-${side}`] = (node, value) => node.setPadding(edge, toLength(value));
  setters[`border-${side}-width`] = (node, value) => node.setBorder(edge, toNumber(value));
}

type MeasureText = (id: number, maxWidth: number | null) => Omit<Box, 'left'>;

function buildNode({ style, box, text, children }: RenderedNode, measure: MeasureText): Node {
  const node = Yoga.Node.create(config);
  for (const [name, set] of Object.entries(setters)) set(node, style[name]!);
  if (children) children.forEach((child, index) => node.insertChild(buildNode(child, measure), index));
  else if (!text) node.setMeasureFunc(() => box);
  else
    node.setMeasureFunc((width, mode) =>
      measure(text.id, mode === MeasureMode.Undefined ? null : Math.ceil(width * 64) / 64),
    );
  return node;
}

const describe = ({ left, width, height }: Box): string =>
  `${Math.round(width)}×${Math.round(height)} at ${Math.round(left)}`;

function compare({ box, text, children = [] }: RenderedNode, node: Node, parentLeft: number): string[] {
  const { width, height, left } = node.getComputedLayout();
  const native = { width, height, left: parentLeft + left };
  if (!text) return children.flatMap((child, index) => compare(child, node.getChild(index), native.left));
  const differs = (['left', 'width', 'height'] as const).some((side) => Math.abs(native[side] - box[side]) > tolerance);
  // An icon is a text too, of one character, and its frame sets its size.
  return differs && /[\p{L}\d]/u.test(text.content)
    ? [`"${text.content}" is ${describe(native)} in Yoga, and ${describe(box)} in Chromium`]
    : [];
}

/** Lays the page out again with Yoga, as a phone would, and names each text whose box then differs. */
export async function yogaDifferences(page: Page): Promise<string[]> {
  const trees = await page.evaluate(readRenderedTrees, Object.keys(setters));
  if (trees.length === 0) throw new Error('The page shows no screen');
  const sizes = new Map<string, Omit<Box, 'left'>>();

  // Yoga cannot wait for the page, so the layout is repeated until it asks for no size that is not known.
  for (;;) {
    const unknown = new Map<string, { id: number; maxWidth: number | null }>();
    const measure: MeasureText = (id, maxWidth) => {
      const key = `${id} ${maxWidth}`;
      if (!sizes.has(key)) unknown.set(key, { id, maxWidth });
      return sizes.get(key) ?? { width: 0, height: 0 };
    };
    const differences = trees.flatMap((tree) => {
      const root = buildNode(tree, measure);
      root.setWidth(tree.box.width);
      root.setHeight(tree.box.height);
      root.calculateLayout(undefined, undefined);
      const found = compare(tree, root, tree.box.left);
      root.freeRecursive();
      return found;
    });
    if (unknown.size === 0) return differences;
    const measured = await page.evaluate(measureTexts, [...unknown.values()]);
    [...unknown.keys()].forEach((key, index) => sizes.set(key, measured[index]!));
  }
}
