import { whenText } from '../../helpers/formatTime';
import { useFreshness } from '../../hooks/useFreshness';
import { useReport } from '../../hooks/useReport';
import { useSite } from '../../hooks/useSite';
import { useSiteToday } from '../../hooks/useSiteToday';
import { Card } from '../Card';
import { EnergyFigures } from '../reports/EnergyFigures';
import { Text } from '../Text';

/** The site's energy since its own midnight. Totals that have stopped growing are dimmed and dated. */
export function TodayCard({ siteId }) {
  const site = useSite(siteId);
  const { data, error, now, fetchedAt, outdated, isImminent } = useReport(
    site,
    'day',
    useSiteToday(site),
  );
  const { live, updatedAt } = useFreshness(siteId);
  const isOld = outdated || !live;

  function note() {
    if (data === undefined) return error ? 'Could not load' : 'Loading…';
    if (!data) return isImminent ? 'Adding up…' : 'No readings yet';
    const countedUntil = Math.min(fetchedAt, updatedAt ?? fetchedAt);
    return isOld ? `As of ${whenText(countedUntil, site.timezone, now)}` : '';
  }

  return (
    <Card title="Today" aside={<Text variant="caption">{note()}</Text>}>
      <EnergyFigures report={data} dimmed={isOld} />
    </Card>
  );
}
