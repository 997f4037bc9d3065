import { estimateSolar } from '@solar-monitor/domain/calculator.js';
import { calculatorSchema } from '@solar-monitor/domain/schemas/calculator.js';

import { Button } from '../components/Button';
import { Card } from '../components/Card';
import { Columns } from '../components/Columns';
import { Estimate } from '../components/feedback/Estimate';
import { Field } from '../components/Field';
import { Screen } from '../components/Screen';
import { Text } from '../components/Text';
import { useSchemaForm } from '../hooks/useSchemaForm';

const FIELDS = [
  { name: 'consumptionKwh', label: 'Daily consumption', unit: 'kWh' },
  { name: 'pvKwp', label: 'PV size', unit: 'kWp' },
  { name: 'sunHours', label: 'Peak sun hours', unit: 'h', hint: 'Most places get 3 to 6 a day.' },
  { name: 'batteryKwh', label: 'Battery size', unit: 'kWh', hint: 'Enter 0 if there is none.' },
  { name: 'tariffPerKwh', label: 'Tariff', unit: 'per kWh' },
];

const BLANK = Object.fromEntries(FIELDS.map(({ name }) => [name, '']));

export function CalculatorScreen({ navigation }) {
  const form = useSchemaForm({
    schema: calculatorSchema,
    defaultValues: BLANK,
    mode: 'onTouched',
    // Nothing here is ever saved, so leaving loses nothing.
    guard: false,
    onSubmit: (inputs) => navigation.navigate('Feedback', inputs),
  });
  const typed = form.watch();
  const result = calculatorSchema.isValidSync(typed)
    ? estimateSolar(calculatorSchema.cast(typed))
    : null;

  return (
    <Screen wide title="Energy calculator">
      <Columns>
        <Card>
          {FIELDS.map((field) => (
            <Field key={field.name} control={form.control} kind="decimal" {...field} />
          ))}
        </Card>
        <>
          <Card title="Estimate" aria-live="polite">
            <Estimate result={result} />
            <Text variant="caption">
              {result
                ? 'A rough guide. It assumes 20% losses, and that 40% of your use falls in daylight.'
                : 'Fill in all five fields to see it.'}
            </Text>
          </Card>
          <Button label="Send via Feedback" icon="send" onPress={form.submit} />
        </>
      </Columns>
    </Screen>
  );
}
