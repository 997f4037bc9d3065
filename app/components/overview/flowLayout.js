const NODE_SHARE = 0.31;
const LOWER_INSET_SHARE = 0.04;
const HUB_RADIUS = 17;
const BEND_RADIUS = 16;
const BEND_STEPS = 8;
const ARROW = { length: 10, halfWidth: 6 };

/** From a lower node's inner edge, round a bend and up into the hub. `side` is -1 on the left. */
function elbow(start, hub, side) {
  const x = hub.x + (side * HUB_RADIUS) / 2;
  const bendRadius = Math.min(BEND_RADIUS, Math.abs(start.x - x) - ARROW.length - 2);
  const bend = Array.from({ length: BEND_STEPS + 1 }, (_, step) => {
    const angle = (step / BEND_STEPS) * (Math.PI / 2);
    return {
      x: x + side * bendRadius * (1 - Math.sin(angle)),
      y: start.y - bendRadius * (1 - Math.cos(angle)),
    };
  });
  return [start, ...bend, { x, y: hub.y + HUB_RADIUS * Math.cos(Math.PI / 6) }];
}

/**
 * Everything in the diagram, in proportion to its width and its text size. Each source has the
 * `frame` of its node, and a `wire`: the points from that node to the hub.
 */
export function flowLayout(width, textScale) {
  const node = {
    width: width * NODE_SHARE,
    height: Math.max(74 * textScale, Math.min(96, width * 0.21)),
  };
  const pitch = node.height * 1.27;
  const hub = { x: width / 2, y: pitch + node.height / 2, radius: HUB_RADIUS };
  const inset = width * LOWER_INSET_SHARE;
  const lowerY = hub.y + pitch;
  const frame = (left, row) => ({ ...node, left, top: row * pitch });
  const level = (x, side) => [
    { x, y: hub.y },
    { x: hub.x + side * HUB_RADIUS, y: hub.y },
  ];

  return {
    height: 2 * pitch + node.height,
    hub,
    pv: {
      frame: frame(hub.x - node.width / 2, 0),
      wire: [
        { x: hub.x, y: node.height },
        { x: hub.x, y: hub.y - HUB_RADIUS },
      ],
    },
    grid: { frame: frame(0, 1), wire: level(node.width, -1) },
    load: { frame: frame(width - node.width, 1), wire: level(width - node.width, 1) },
    generator: {
      frame: frame(inset, 2),
      wire: elbow({ x: inset + node.width, y: lowerY }, hub, -1),
    },
    battery: {
      frame: frame(width - inset - node.width, 2),
      wire: elbow({ x: width - inset - node.width, y: lowerY }, hub, 1),
    },
  };
}

export const distance = (a, b) => Math.hypot(b.x - a.x, b.y - a.y);

/** A wire as power travels it: the `line`, which stops short, and the corners of its arrow `head`. */
export function arrowAlong(wire, direction) {
  const points = direction === 'feeds' ? wire : [...wire].reverse();
  const [before, tip] = points.slice(-2);
  const length = distance(before, tip);
  const along = { x: (tip.x - before.x) / length, y: (tip.y - before.y) / length };
  const base = { x: tip.x - along.x * ARROW.length, y: tip.y - along.y * ARROW.length };
  const wing = (side) => ({
    x: base.x + side * along.y * ARROW.halfWidth,
    y: base.y - side * along.x * ARROW.halfWidth,
  });
  return { line: [...points.slice(0, -1), base], head: [tip, wing(1), wing(-1)] };
}
