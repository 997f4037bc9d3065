import assert from 'node:assert/strict';
import { settled } from './inspect.js';

// A phone's text size setting does two things: it reports a `fontScale`, and it enlarges each Text
// and TextInput as far as their props allow. react-native-web does neither, so the tests do both.

/** Lets `setFontScale` reach the app's `useWindowDimensions`, from the page's next load on. */
export async function allowFontScale(page) {
  async function patch(route) {
    const response = await route.fetch();
    const body = (await response.text()).replaceAll(
      'fontScale:1,',
      'fontScale:window.fontScale??1,',
    );
    await route.fulfill({ response, body });
  }
  // A script may still be on its way when the page closes.
  await page.route('**/*.js', (route) => patch(route).catch(() => {}));
}

function scaleText() {
  function propsOf(element) {
    const props = {};
    const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber'));
    // The components between this element and its parent, outermost last.
    for (
      let fiber = element[fiberKey]?.return;
      fiber && typeof fiber.type !== 'string';
      fiber = fiber.return
    ) {
      Object.assign(props, { ...fiber.memoizedProps, ...props });
    }
    // Nested text inherits its limits.
    return element.tagName === 'SPAN' ? { ...propsOf(element.parentElement), ...props } : props;
  }

  document.getElementById('font-scale')?.remove();
  if (window.fontScale === 1) return;
  const texts = [...document.querySelectorAll('[dir], input, textarea, select, span')]
    .filter((element) => element.tagName !== 'HTML' && propsOf(element).allowFontScaling !== false)
    .map((element) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      return { element, fontSize, lineHeight, ...propsOf(element) };
    });

  const rules = texts.map(({ element, fontSize, lineHeight, maxFontSizeMultiplier }, index) => {
    element.dataset.text = index;
    const scale = Math.min(window.fontScale, maxFontSizeMultiplier || Infinity);
    const scaled = (size) => `calc(${size} * ${scale} * var(--fit, 1)) !important`;
    return `[data-text="${index}"] { font-size: ${scaled(fontSize)}; line-height: ${scaled(lineHeight)} }`;
  });
  const sheet = Object.assign(document.createElement('style'), { id: 'font-scale' });
  sheet.textContent = rules.join('\n');
  document.head.append(sheet);

  for (const { element } of texts.filter((text) => text.adjustsFontSizeToFit)) {
    for (let fit = 1; element.scrollWidth > element.clientWidth && fit > 0.7; fit -= 0.05) {
      element.style.setProperty('--fit', fit);
    }
  }
}

/** Sets the text size as a phone's setting would. */
export async function setFontScale(page, scale) {
  const wasRead = await page.evaluate((value) => {
    let read = false;
    Object.defineProperty(window, 'fontScale', {
      configurable: true,
      get: () => ((read = true), value),
    });
    visualViewport.dispatchEvent(new Event('resize'));
    return read;
  }, scale);
  assert.ok(wasRead, 'The app did not read the font scale: see allowFontScale');
  await settled(page);
  await page.evaluate(scaleText);
}
