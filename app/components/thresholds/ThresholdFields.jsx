import { SEVERITIES as SEVERITY_VALUES } from '@solar-monitor/domain/alertStep.js';
import { THRESHOLD_RANGES } from '@solar-monitor/domain/schemas/rule.js';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { colors, fonts, space } from '../../theme';
import { SEVERITIES } from '../Chip';
import { Field } from '../Field';
import { Segmented } from '../Segmented';
import { Text } from '../Text';
import { RulePreview } from './RulePreview';
import { ThresholdSlider } from './ThresholdSlider';
import { Watching } from './Watching';

const FIELD_WIDTH = 120;

const SEVERITY_OPTIONS = SEVERITY_VALUES.map((value) => ({
  value,
  label: SEVERITIES[value].label,
}));

/** While the typed text is no threshold, the slider and the preview keep the last one that was. */
function useLastValid(value) {
  const [last, setLast] = useState(value);
  if (value !== null && value !== last) setLast(value);
  return value ?? last;
}

/** The typed value, severity, slider and preview of a `useRuleForm`. Key it by the metric. */
export function ThresholdFields({ site, form, disabled }) {
  const { control, draft } = form;
  const { min, unit } = THRESHOLD_RANGES[draft.metric];
  const value = useLastValid(draft.value);
  const problem = form.formState.errors.value?.message;
  const slideTo = (next) =>
    form.setValue('value', String(next), { shouldDirty: true, shouldValidate: true });

  return (
    <>
      <View>
        <View style={styles.row}>
          <Field
            control={control}
            name="value"
            label="Threshold"
            hideLabel
            kind={min < 0 ? 'signed' : 'decimal'}
            unit={unit.trim()}
            error={undefined}
            aria-invalid={Boolean(problem)}
            maxLength={8}
            selectTextOnFocus
            disabled={disabled}
            style={{ width: FIELD_WIDTH * useWindowDimensions().fontScale }}
            inputStyle={[styles.value, problem && styles.invalid]}
          />
          <Segmented
            control={control}
            name="severity"
            label="Severity"
            options={SEVERITY_OPTIONS}
            disabled={disabled}
            style={styles.severity}
          />
        </View>
        {/* The field is too narrow for a sentence, so its error runs under the whole row. */}
        {problem ? (
          <Text variant="caption" role="alert" color={colors.critical} style={styles.problem}>
            {problem}
          </Text>
        ) : null}
        <ThresholdSlider
          metric={draft.metric}
          value={value}
          onChange={slideTo}
          disabled={disabled}
        />
        <Watching site={site} rule={draft} withClearLevel />
      </View>
      <RulePreview site={site} rule={{ ...draft, value }} />
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.md,
  },
  value: { fontFamily: fonts.bold, fontSize: 30 },
  invalid: { color: colors.critical },
  severity: { flexGrow: 1 },
  problem: { marginTop: 6 },
});
