import { usePushPermission } from '../../hooks/usePushPermission';
import { Banner } from '../Banner';

/** Offers to turn notifications on. After a refusal it says no more, and User Center has the hint. */
export function NotificationOffer({ style }) {
  const { state, request } = usePushPermission();
  if (state !== 'undetermined') return null;
  return (
    <Banner
      tone="accent"
      icon="bell-ring-outline"
      message="Get told when a battery is flat or hot"
      action={{ label: 'Turn on', onPress: request }}
      style={style}
    />
  );
}
