import { MAX_RULES_PER_SITE } from '@solar-monitor/domain/limits.js';
import { mayActAs } from '@solar-monitor/domain/roles.js';
import { Fragment, useState } from 'react';

import { Banner } from '../components/Banner';
import { Columns } from '../components/Columns';
import { ConnectionBanner } from '../components/connection/ConnectionBanner';
import { IconButton } from '../components/IconButton';
import { Screen } from '../components/Screen';
import { EmptyState, Loaded } from '../components/States';
import { RuleCard } from '../components/thresholds/RuleCard';
import { NewRule } from '../components/thresholds/RuleEditor';
import { DISCARD_QUESTION } from '../hooks/useLeaveGuard';
import { useOffline } from '../hooks/useOffline';
import { useRules } from '../hooks/useRules';
import { useSite } from '../hooks/useSite';
import { askUser } from '../services/questions';
import { colors } from '../theme';

const NEW_RULE = 'new';

/** A column for each metric. The rule that the user came for leads, so that it is in view. */
function columnsOf(rules, leadingId) {
  const ordered = [...rules].sort((a, b) => (b.id === leadingId) - (a.id === leadingId));
  const metrics = [...new Set(ordered.map(({ metric }) => metric))];
  return metrics.map((metric) => ordered.filter((rule) => rule.metric === metric));
}

function NoRules({ action }) {
  return (
    <EmptyState
      icon="bell-off-outline"
      tone="warning"
      title="No thresholds"
      message="Nobody is alerted when a battery here runs flat or hot."
      action={action}
    />
  );
}

export function ThresholdsScreen({ route }) {
  const { siteId, ruleId } = route.params;
  const site = useSite(siteId);
  const rules = useRules(siteId);
  const offline = useOffline();
  const mayEdit = mayActAs('operator', site);
  const [leadingId, setLeadingId] = useState(ruleId);
  const [chosenId, setChosenId] = useState(ruleId);
  const [isDirty, setDirty] = useState(false);

  // Until the user chooses, the first rule is open.
  if (chosenId === undefined && rules.data) setChosenId(rules.data[0]?.id ?? null);
  const isAdding = chosenId === NEW_RULE && mayEdit;
  const isFull = rules.data?.length >= MAX_RULES_PER_SITE;

  async function open(id) {
    if (!isDirty || (await askUser(DISCARD_QUESTION))) setChosenId(id);
  }

  function showAdded({ id }) {
    setLeadingId(id);
    setChosenId(null);
  }

  const add = {
    label: 'Add threshold',
    icon: 'plus',
    disabled: offline || isFull || !rules.data,
    onPress: () => open(NEW_RULE),
  };

  const list = (all) => (
    <Columns>
      {columnsOf(all, leadingId).map((column) => (
        <Fragment key={column[0].metric}>
          {column.map((rule) => (
            <RuleCard
              key={rule.id}
              isOpen={rule.id === chosenId}
              onPress={() => open(rule.id === chosenId ? null : rule.id)}
              onDirtyChange={setDirty}
              {...{ site, rule, mayEdit }}
            />
          ))}
        </Fragment>
      ))}
    </Columns>
  );

  return (
    <Screen
      // A new key starts the form, and the list after it, from the top.
      key={isAdding}
      wide={!isAdding}
      title="Thresholds"
      banner={<ConnectionBanner siteId={siteId} />}
      subtitle={mayEdit ? site.name : `${site.name} · View only`}
      actions={mayEdit && !isAdding && <IconButton {...add} color={colors.accent} />}
    >
      {isAdding ? (
        <NewRule
          site={site}
          onDirtyChange={setDirty}
          onSaved={showAdded}
          onCancel={() => open(null)}
        />
      ) : (
        <Loaded resource={rules} empty={<NoRules action={mayEdit && add} />}>
          {list}
        </Loaded>
      )}
      {isFull && mayEdit && (
        <Banner message={`A site can have at most ${MAX_RULES_PER_SITE} thresholds.`} />
      )}
    </Screen>
  );
}
