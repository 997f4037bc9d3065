import { useReducer } from 'react';

import { Columns } from '../components/Columns';
import { PlanStatus } from '../components/controls/PlanStatus';
import { StrategyForm } from '../components/controls/StrategyForm';
import { Screen } from '../components/Screen';
import { Row, Section } from '../components/Section';
import { ConnectionBanner } from '../components/connection/ConnectionBanner';
import { EmptyState, Loaded } from '../components/States';
import { percentText } from '../helpers/formatNumber';
import { usePlan } from '../hooks/usePlan';
import { useSite } from '../hooks/useSite';

function StrategyFacts({ strategy }) {
  if (!strategy.appliedAt) {
    return (
      <EmptyState
        icon="engine"
        title="No strategy yet"
        message="An operator of this site can set when the generator starts and stops."
      />
    );
  }
  return (
    <Columns>
      <Section title="When it runs">
        <Row label="Enabled" value={strategy.enabled ? 'Yes' : 'No'} />
        <Row label="Start SOC" value={percentText(strategy.startSocPct)} />
        <Row label="Stop SOC" value={percentText(strategy.stopSocPct)} />
      </Section>
      <Section title="Power">
        <Row label="Rated power" value={`${strategy.ratedKw} kW`} />
        <Row label="Max output" value={percentText(strategy.maxOutputPct)} />
      </Section>
    </Columns>
  );
}

export function GeneratorScreen({ route }) {
  const { siteId } = route.params;
  const site = useSite(siteId);
  const plan = usePlan(siteId, 'generator');
  // Each save starts a fresh form, which shows the old values until the gateway confirms.
  const [saves, countSave] = useReducer((count) => count + 1, 0);

  return (
    <Screen
      wide
      title="Generator strategy"
      subtitle={site.name}
      banner={<ConnectionBanner siteId={siteId} />}
    >
      <Loaded resource={plan.resource}>
        {(strategy) => (
          <>
            <PlanStatus plan={plan} timezone={site.timezone} />
            {plan.mayOperate ? (
              <StrategyForm key={saves} plan={plan} onSent={countSave} />
            ) : (
              <StrategyFacts strategy={strategy} />
            )}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
