import { DEFAULT_RULES } from '@solar-monitor/domain/alertStep.js';
import { ruleSchema } from '@solar-monitor/domain/schemas/rule.js';
import { useEffect } from 'react';

import { api } from '../api/client';
import { useAction } from './useAction';
import { useSchemaForm } from './useSchemaForm';

// The switch acts at once, so it is no part of the form, and saving never undoes it.
const formSchema = ruleSchema.omit(['enabled']);

const formValues = ({ metric, comparator, value, severity, deviceKind, forSeconds }) => ({
  metric,
  comparator,
  value: String(value),
  severity,
  deviceKind,
  forSeconds,
});

/** A sensible start for a new rule on `metric`: an early warning ahead of the usual alarm. */
export function suggestedRule(metric) {
  const usual = DEFAULT_RULES.find((rule) => rule.metric === metric);
  return formValues({ ...usual, severity: 'warning', value: metric === 'socPct' ? 30 : 40 });
}

/** An action on a site's rules. `perform` makes the call. */
export const useRuleAction = (siteId, perform) =>
  useAction(perform, { refreshes: [`/sites/${siteId}/rules`] });

/**
 * The form that edits `rule`, or without one adds a rule. Its `draft` is the rule as typed, with
 * a null `value` while that is not a valid threshold.
 */
export function useRuleForm(siteId, rule, onSaved) {
  const save = useRuleAction(siteId, (values) =>
    rule ? api.put(`/rules/${rule.id}`, values) : api.post(`/sites/${siteId}/rules`, values),
  );
  const form = useSchemaForm({
    schema: formSchema,
    mode: 'onChange',
    defaultValues: rule ? formValues(rule) : suggestedRule('socPct'),
    async onSubmit(values) {
      const { data } = await save.mutateAsync(values);
      onSaved?.(data);
    },
  });

  // Follows another member's change, but never over what is being typed here.
  const { reset } = form;
  const { isDirty } = form.formState;
  useEffect(() => {
    if (rule && !isDirty) reset(formValues(rule));
  }, [rule, isDirty, reset]);

  const typed = form.watch();
  const value = formSchema.isValidSync(typed) ? formSchema.cast(typed).value : null;
  return {
    ...form,
    isDirty,
    saved: save.isSuccess && !isDirty,
    draft: { ...typed, value, enabled: rule?.enabled ?? true },
  };
}
