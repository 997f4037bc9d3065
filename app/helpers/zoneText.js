/** "America/New York". */
export const zoneLabel = (timezone) => timezone.replaceAll('_', ' ');

/** "New York time". */
export const localTimeLabel = (timezone) => `${zoneLabel(timezone).split('/').at(-1)} time`;
