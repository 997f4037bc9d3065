import moment from 'moment-timezone';

const MAX_LISTED = 50;

function describe({ siteName, summary, raisedAt, timezone }) {
  const since = moment.tz(raisedAt, timezone).format('D MMM YYYY, HH:mm z');
  return `${siteName}: ${summary}\nSince ${since}`;
}

/** One plain-text message for all of a person's alerts that fell due together. */
export function alertEmail(alerts, publicUrl) {
  const [first] = alerts;
  const unlisted = alerts.length - MAX_LISTED;
  const paragraphs = [
    ...alerts.slice(0, MAX_LISTED).map(describe),
    unlisted > 0 && `And ${unlisted} more.`,
    `Nobody has acknowledged this yet. Open Solar Monitor${publicUrl ? `: ${publicUrl}` : '.'}`,
    'You get this message because critical alerts are turned on in your User Center.',
  ];
  return {
    subject:
      alerts.length === 1
        ? `Critical: ${first.siteName}: ${first.summary}`
        : `${alerts.length} critical alerts need attention`,
    text: `${paragraphs.filter(Boolean).join('\n\n')}\n`,
  };
}
