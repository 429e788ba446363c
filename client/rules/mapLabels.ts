export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/** A text's size, and the point that it names. It keeps `clearance` away from that point. */
export interface Label {
  x: number;
  y: number;
  width: number;
  height: number;
  clearance: number;
}

const overlap = (a: Box, b: Box): boolean =>
  a.left < b.right && b.left < a.right && a.top < b.bottom && b.top < a.bottom;

/** Below its point, or above. Near an edge it slides sideways, as long as it still spans the point. */
function placesFor({ x, y, width, height, clearance }: Label, frame: Box): Box[] {
  if (x < frame.left || x > frame.right) return [];
  const left = Math.max(frame.left, Math.min(x - width / 2, frame.right - width));
  return [y + clearance, y - clearance - height].map((top) => ({
    left,
    right: left + width,
    top,
    bottom: top + height,
  }));
}

/** Each label's first place that is wholly in the frame and covers nothing. One that has no such place is left out. */
export function placeLabels(labels: Label[], frame: Box, obstacles: Box[]): (Box | undefined)[] {
  const taken = [...obstacles];
  return labels.map((label) => {
    const place = placesFor(label, frame).find(
      (box) => box.top >= frame.top && box.bottom <= frame.bottom && !taken.some((other) => overlap(box, other)),
    );
    if (place) taken.push(place);
    return place;
  });
}
