const { readdirSync, readFileSync } = require('node:fs');
const path = require('node:path');
const { writeCopy } = require('./generated');

const ICONS = path.dirname(
  require.resolve('@react-native-vector-icons/material-design-icons/package.json'),
);
const GLYPH_MAP = path.join(ICONS, 'glyphmaps/MaterialDesignIcons.json');
const FONT = path.join(ICONS, 'fonts/MaterialDesignIcons.ttf');

const SOURCE_FOLDERS = ['navigation', 'screens', 'components', 'hooks', 'services', 'helpers'];
const QUOTED_WORD = /(?<=['"`])[a-z\d-]+(?=['"`])/g;

/** The code point of every icon whose whole name is in quotes somewhere in the app's sources. */
function glyphsInUse(appDir) {
  const glyphs = JSON.parse(readFileSync(GLYPH_MAP));
  const words = SOURCE_FOLDERS.flatMap((folder) =>
    readdirSync(path.join(appDir, folder), { recursive: true })
      .filter((file) => /(?<!\.test)\.jsx?$/.test(file))
      .flatMap(
        (file) => readFileSync(path.join(appDir, folder, file), 'utf8').match(QUOTED_WORD) ?? [],
      ),
  );
  const names = words.filter((word) => Object.hasOwn(glyphs, word)).sort();
  return Object.fromEntries(names.map((name) => [name, glyphs[name]]));
}

/** Writes the icon font and its glyph map with only the icons in use. */
async function writeIconSubset(appDir) {
  const subsetFont = require('subset-font');
  const glyphs = glyphsInUse(appDir);
  const font = await subsetFont(
    readFileSync(FONT),
    String.fromCodePoint(...Object.values(glyphs)),
    {
      noLayoutClosure: true,
    },
  );
  return [writeCopy(appDir, GLYPH_MAP, JSON.stringify(glyphs)), writeCopy(appDir, FONT, font)];
}

module.exports = { glyphsInUse, writeIconSubset };
