import { Card } from '../Card';
import { Text } from '../Text';
import { AlertChart } from './AlertChart';
import { AlertChips } from './AlertChips';
import { AlertFigures } from './AlertFigures';

/** How an alert stands, then its figures or its words, then its chart. */
export function AlertSummary({ alert, timezone }) {
  return (
    <Card>
      <AlertChips alert={alert} />
      {alert.source === 'rule' ? (
        <AlertFigures alert={alert} timezone={timezone} />
      ) : (
        <Text variant="heading">{alert.summary}</Text>
      )}
      {alert.metric ? <AlertChart alert={alert} timezone={timezone} /> : null}
    </Card>
  );
}
