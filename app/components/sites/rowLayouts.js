/**
 * Tells a FlatList where its rows are, from their heights alone. Its own record holds positions,
 * which a browser does not report again when rows move, so after a reordering it could stop short
 * of its end. A row that was never drawn counts as the shortest one that was.
 */
export function createRowLayouts({ columns, keyOf, firstGuess }) {
  const heights = new Map();
  let headerHeight = 0;
  let shortest = null;
  let known = { items: null };

  const heightOf = (item) => heights.get(keyOf(item)) ?? shortest ?? firstGuess;

  function edgesOf(items) {
    if (known.items === items) return known.edges;
    const edges = [0];
    for (let at = 0; at < items.length; at += columns)
      edges.push(edges.at(-1) + heightOf(items[at]));
    known = { items, edges };
    return edges;
  }

  return {
    noteHeader: (height) => (headerHeight = height),

    noteItem(item, height) {
      // A covered screen measures 0 on the web.
      if (height === 0) return;
      if (height !== heightOf(item)) known = { items: null };
      heights.set(keyOf(item), height);
      shortest = Math.min(shortest ?? height, height);
    },

    getItemLayout(items, index) {
      const [top, bottom] = edgesOf(items).slice(index, index + 2);
      return { index, offset: headerHeight + top, length: bottom - top };
    },
  };
}
