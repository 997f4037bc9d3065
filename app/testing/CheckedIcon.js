import path from 'node:path';
import { createElement } from 'react';
import { glyphsInUse } from '../metro/iconSubset';

const shipped = glyphsInUse(path.join(__dirname, '..'));

/** Stands in for the icon font, and refuses an icon that the web build would lack. */
export function CheckedIcon(props) {
  if (!(props.name in shipped)) {
    throw new Error(`"${props.name}" is no icon, or its whole name is nowhere in the sources`);
  }
  return createElement('Icon', props);
}
