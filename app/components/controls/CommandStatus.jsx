import { whenText } from '../../helpers/formatTime';
import { Banner } from '../Banner';

const LOOKS = {
  pending: { message: 'Pending', tone: 'accent', icon: 'timer-sand' },
  applied: { message: 'Applied', tone: 'good' },
  failed: { message: 'Failed', tone: 'critical' },
  timeout: { message: 'Timeout', tone: 'warning' },
};

const CAUSES = {
  pending: 'Waiting for the gateway to confirm.',
  timeout: 'The gateway did not answer in 60 s.',
};

const sentence = (text) => (/[.!?]$/.test(text) ? text : `${text}.`);

/** How a command stands. `retry` holds a Button's props, and `note` follows any bad or open news. */
export function CommandStatus({ push, timezone, note, retry }) {
  if (!push) return null;
  const { state, error, sentByName, sentAt } = push;
  const news = [error ? sentence(error) : CAUSES[state], state !== 'applied' && note].filter(
    Boolean,
  );
  const origin = `Sent by ${sentByName}, ${whenText(sentAt, timezone)}`;
  const mayRetry = retry && (state === 'failed' || state === 'timeout');
  return (
    <Banner
      {...LOOKS[state]}
      detail={news.length > 0 ? `${news.join(' ')}\n${origin}` : origin}
      action={mayRetry ? { label: 'Retry', ...retry } : undefined}
    />
  );
}
