import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import { api } from '../../api/client';
import { ruleTitle } from '../../helpers/ruleWords';
import { useOffline } from '../../hooks/useOffline';
import { suggestedRule, useRuleAction, useRuleForm } from '../../hooks/useRuleForm';
import { space } from '../../theme';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { Card } from '../Card';
import { Segmented } from '../Segmented';
import { ConfirmAction } from '../ConfirmAction';
import { RuleOptions } from './RuleOptions';
import { ThresholdFields } from './ThresholdFields';

const METRIC_OPTIONS = [
  { value: 'socPct', label: 'Charge' },
  { value: 'tempC', label: 'Temperature' },
];

const COMPARATOR_OPTIONS = [
  { value: 'below', label: 'Below' },
  { value: 'above', label: 'Above' },
];

/** Tells the list whether closing this editor would lose anything. */
function useReportDirty({ isDirty }, onDirtyChange) {
  useEffect(() => {
    onDirtyChange(isDirty);
    return () => onDirtyChange(false);
  }, [isDirty, onDirtyChange]);
}

function Submit({ form, disabled }) {
  return (
    <>
      <Banner tone="critical" message={form.error && 'Not saved'} detail={form.error} />
      <Button
        label={form.saved ? 'Saved' : 'Save'}
        icon={form.saved ? 'check' : undefined}
        variant={form.saved ? 'secondary' : 'primary'}
        busy={form.saving}
        disabled={disabled}
        onPress={form.submit}
      />
    </>
  );
}

function DeleteRule({ siteId, rule }) {
  const remove = useRuleAction(siteId, () => api.delete(`/rules/${rule.id}`));
  return (
    <ConfirmAction
      action={remove}
      title="Delete this threshold?"
      message={`“${ruleTitle(rule)}” will no longer alert anyone, and its open alerts will clear.`}
      confirmLabel="Delete"
    >
      {(trigger) => (
        <Button variant="danger" icon="delete-outline" label="Delete threshold" {...trigger} />
      )}
    </ConfirmAction>
  );
}

/** The inside of an open rule's card, for someone who may change it. */
export function RuleEditor({ site, rule, onDirtyChange }) {
  const form = useRuleForm(site.id, rule);
  const [showsMore, setShowsMore] = useState(false);
  const offline = useOffline();
  const disabled = offline || form.saving;
  useReportDirty(form, onDirtyChange);
  return (
    <>
      <ThresholdFields key={form.draft.metric} site={site} form={form} disabled={disabled} />
      {showsMore && <RuleOptions form={form} disabled={disabled} />}
      <Submit form={form} disabled={offline} />
      {showsMore && <DeleteRule siteId={site.id} rule={rule} />}
      <Button
        compact
        variant="quiet"
        label={showsMore ? 'Fewer options' : 'More options'}
        icon={showsMore ? 'chevron-up' : 'chevron-down'}
        aria-expanded={showsMore}
        onPress={() => setShowsMore(!showsMore)}
        style={styles.more}
      />
    </>
  );
}

export function NewRule({ site, onDirtyChange, onSaved, onCancel }) {
  const form = useRuleForm(site.id, null, onSaved);
  const offline = useOffline();
  const disabled = offline || form.saving;
  useReportDirty(form, onDirtyChange);
  return (
    <Card title="New threshold">
      <Segmented
        label="Reading"
        options={METRIC_OPTIONS}
        value={form.draft.metric}
        onChange={(metric) => form.reset(suggestedRule(metric))}
        disabled={disabled}
      />
      <Segmented
        control={form.control}
        name="comparator"
        label="Alert when it is"
        options={COMPARATOR_OPTIONS}
        disabled={disabled}
      />
      <ThresholdFields key={form.draft.metric} site={site} form={form} disabled={disabled} />
      <RuleOptions form={form} disabled={disabled} />
      <Submit form={form} disabled={offline} />
      <Button variant="quiet" label="Cancel" onPress={onCancel} />
    </Card>
  );
}

const styles = StyleSheet.create({ more: { marginVertical: -space.sm } });
