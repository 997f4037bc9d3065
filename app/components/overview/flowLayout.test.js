import { arrowAlong, flowLayout } from './flowLayout';

const SOURCES = ['pv', 'grid', 'load', 'generator', 'battery'];

const overlap = (a, b) =>
  a.left < b.left + b.width &&
  b.left < a.left + a.width &&
  a.top < b.top + b.height &&
  b.top < a.top + a.height;

describe.each([
  [288, 1],
  [288, 1.3],
  [358, 1],
  [735, 1],
])('%s points wide, with text at %s', (width, textScale) => {
  const layout = flowLayout(width, textScale);
  const frames = SOURCES.map((source) => layout[source].frame);

  test('the nodes fit and do not overlap', () => {
    for (const frame of frames) {
      expect(frame.left).toBeGreaterThanOrEqual(0);
      expect(frame.left + frame.width).toBeLessThanOrEqual(width + 0.001);
      expect(frame.top + frame.height).toBeLessThanOrEqual(layout.height);
      expect(frames.filter((other) => overlap(frame, other))).toEqual([frame]);
    }
  });

  test.each(SOURCES)('the arrow of %s ends on the hub or on its node', (source) => {
    const { wire } = layout[source];
    const [toHub] = arrowAlong(wire, 'feeds').head;
    expect(Math.hypot(toHub.x - layout.hub.x, toHub.y - layout.hub.y)).toBeCloseTo(
      layout.hub.radius,
    );
    expect(arrowAlong(wire, 'draws').head[0]).toEqual(wire[0]);
  });
});
