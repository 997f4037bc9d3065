/**
 * Runs in the page, and lists what is wrong with the open dialog or else the screen: text that is
 * cut off, spills, collides or breaks inside a word, and controls that are too small or have no
 * role. Only a text with a name from `mayBeShortened` may end in an ellipsis.
 */
export function findLayoutFaults({ mayBeShortened }) {
  const TARGET = 44;
  const SLACK = 1.5;
  const MIN_SCROLLING_SHARE = 0.25;
  const ROLES = ['button', 'tab', 'radio', 'checkbox', 'switch', 'slider'];
  const CONTROLS = [
    ...ROLES.map((role) => `[role=${role}]`),
    'a, button, input, select, textarea',
  ].join();
  const WORD = /(?<!\S)[\p{L}\d.,:%°]{2,14}(?!\S)/gu;

  const root = document.querySelector('[aria-modal=true]') ?? document.body;
  const elements = [...root.querySelectorAll('*')].filter(
    (element) => element.checkVisibility({ opacityProperty: true }) && !element.closest('[inert]'),
  );
  const faults = [];
  const report = (fault, element) =>
    faults.push(`${fault}: ${element.ariaLabel ?? element.textContent.slice(0, 50)}`);
  const boxOf = (element) => element.getBoundingClientRect();
  const scrolls = (element) => getComputedStyle(element).overflowY === 'auto';
  const ancestorsOf = ({ parentElement: parent }) =>
    parent ? [parent, ...ancestorsOf(parent)] : [];

  /** A text's box, narrowed to its letters. */
  function inkOf(text) {
    const range = new Range();
    range.selectNodeContents(text);
    const [letters, { left, right, top, bottom }] = [boxOf(range), boxOf(text)];
    return {
      top,
      bottom,
      left: Math.max(left, letters.left),
      right: Math.min(right, letters.right),
    };
  }

  function isFrame(element) {
    const { backgroundColor, borderLeftWidth, overflowX } = getComputedStyle(element);
    return (
      backgroundColor !== 'rgba(0, 0, 0, 0)' || borderLeftWidth !== '0px' || overflowX !== 'visible'
    );
  }

  function checkFit(text) {
    const { scrollWidth, clientWidth, scrollHeight, clientHeight } = text;
    const isClamped = getComputedStyle(text).webkitLineClamp !== 'none';
    const isCut =
      scrollWidth > clientWidth + SLACK || (isClamped && scrollHeight > clientHeight * 1.2);
    if (isCut && !mayBeShortened.some((name) => text.textContent.includes(name)))
      report('Cut off', text);

    const box = inkOf(text);
    let isScrolled = false;
    for (const frame of ancestorsOf(text).filter(isFrame)) {
      const { left, right, top, bottom } = boxOf(frame);
      isScrolled ||= scrolls(frame);
      const sideways = Math.max(left - box.left, box.right - right);
      const upright = isScrolled ? 0 : Math.max(top - box.top, box.bottom - bottom);
      if (Math.max(sideways, upright) > SLACK) return report('Spills out', text);
    }
  }

  function checkWords(text) {
    for (const node of [...text.childNodes].filter(({ data }) => data)) {
      for (const { 0: word, index } of node.data.matchAll(WORD)) {
        const range = new Range();
        range.setStart(node, index);
        range.setEnd(node, index + word.length);
        const lines = new Set([...range.getClientRects()].map(({ top }) => Math.round(top)));
        if (lines.size > 1) report(`Breaks inside "${word}"`, text);
      }
    }
  }

  function checkCollisions(texts) {
    const placed = texts.map((text) => ({
      text,
      layer: ancestorsOf(text).find(scrolls),
      ...inkOf(text),
    }));
    const overlap = (a, b, from, to) => Math.min(a[to], b[to]) - Math.max(a[from], b[from]) > SLACK;
    placed.forEach((a, index) => {
      const other = placed
        .slice(index + 1)
        .find(
          (b) =>
            a.layer === b.layer && overlap(a, b, 'left', 'right') && overlap(a, b, 'top', 'bottom'),
        );
      if (other) report(`Collides with "${other.text.textContent}"`, a.text);
    });
  }

  function checkControl(element) {
    if (element.matches(CONTROLS)) {
      const { width, height } = boxOf(element);
      if (Math.min(width, height) < TARGET - 0.5)
        report(`Target of ${width} by ${height}`, element);
    } else if (getComputedStyle(element).cursor === 'pointer' && !element.closest(CONTROLS)) {
      report('Control without a role', element);
    }
  }

  const texts = elements.filter(
    (element) =>
      getComputedStyle(element).display !== 'inline' &&
      !element.matches('textarea') &&
      [...element.childNodes].some((node) => node.data?.trim() || node.tagName === 'SPAN'),
  );
  texts.forEach(checkFit);
  texts.forEach(checkWords);
  checkCollisions(texts.filter((text) => !text.matches('[aria-hidden=true]')));
  elements.forEach(checkControl);

  for (const element of elements) {
    if (element.matches('svg') && !element.closest('[role=img][aria-label], [role=progressbar]')) {
      report('Drawing without a summary', element.parentElement);
    }
    const isSqueezed =
      element.clientHeight < Math.min(element.scrollHeight, innerHeight * MIN_SCROLLING_SHARE);
    if (scrolls(element) && !element.matches('textarea') && isSqueezed) {
      report(`Only ${element.clientHeight} points left to scroll in`, element);
    }
  }
  return faults;
}
