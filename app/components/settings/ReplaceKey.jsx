import { useState } from 'react';

import { api } from '../../api/client';
import { useAction } from '../../hooks/useAction';
import { Card } from '../Card';
import { Row, Section } from '../Section';
import { GatewayKey } from '../sites/GatewayKey';
import { Text } from '../Text';
import { ConfirmAction } from '../ConfirmAction';

export function ReplaceKey({ siteId }) {
  const [gatewayKey, setGatewayKey] = useState(null);
  const replace = useAction(() => api.post(`/sites/${siteId}/key`), {
    onSuccess: ({ data }) => setGatewayKey(data.gatewayKey),
  });
  return (
    <>
      <Section title="Gateway">
        <ConfirmAction
          action={replace}
          title="Replace the gateway key?"
          message="The present key stops working at once. The site gets no readings and no threshold alerts until its gateway has the new one."
          confirmLabel="Replace"
        >
          {(trigger) => (
            <Row
              icon="key-variant"
              label="Replace gateway key"
              detail="For a key that is lost, or known to someone else."
              chevron={false}
              {...trigger}
            />
          )}
        </ConfirmAction>
      </Section>
      {gatewayKey && (
        <Card title="Copy the new key now">
          <Text variant="caption">It is shown only once.</Text>
          <GatewayKey gatewayKey={gatewayKey} />
        </Card>
      )}
    </>
  );
}
