const { mkdirSync, writeFileSync } = require('node:fs');
const path = require('node:path');

/** Writes a smaller copy of a package's file under generated/, and gives `[original, copy]`. */
function writeCopy(appDir, original, content) {
  const copy = path.join(appDir, 'generated', path.basename(original));
  mkdirSync(path.dirname(copy), { recursive: true });
  writeFileSync(copy, content);
  return [original, copy];
}

module.exports = { writeCopy };
