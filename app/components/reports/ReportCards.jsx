import { StyleSheet } from 'react-native';

import { moneyText, percentParts } from '../../helpers/formatNumber';
import { sources, space } from '../../theme';
import { Banner } from '../Banner';
import { Card } from '../Card';
import { Figure, FigureRow } from '../Figure';
import { Meter } from '../Meter';
import { Text } from '../Text';
import { EnergyFigures } from './EnergyFigures';

// The newest few seconds of a running period are never counted yet, and are no gap.
const FULL_COVERAGE_PCT = 99.5;

function coverageText({ coveragePct, period, inProgress }) {
  const share = coveragePct < 1 ? 'less than 1' : Math.floor(coveragePct);
  return `Readings cover ${share}% of this ${period}${inProgress ? ' so far' : ''}`;
}

/** A report's totals, and what they leave out. `asOf` dates a period that was not over. */
export function EnergyCard({ report, asOf }) {
  return (
    <>
      <Card title="Energy" aside={asOf && <Text variant="caption">{`As of ${asOf}`}</Text>}>
        <EnergyFigures report={report} />
      </Card>
      {report.coveragePct < FULL_COVERAGE_PCT && (
        <Banner message={coverageText(report)} detail="Energy in the gaps is not counted." />
      )}
    </>
  );
}

export function SavingsCard({ report }) {
  const selfUse = report.pvKwh === null ? null : report.selfConsumptionPct;
  return (
    <Card title="Solar used on site">
      <FigureRow style={styles.pair}>
        <Figure label="Self-consumption" {...percentParts(selfUse)} />
        <Figure label="Estimated savings" value={moneyText(report.savings, report.currency)} />
      </FigureRow>
      <Meter percent={selfUse} color={sources.pv.color} />
      {report.savings === null && (
        <Text variant="caption">Savings need a tariff, which an owner sets in Site settings.</Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ pair: { columnGap: space.md } });
