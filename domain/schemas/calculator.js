import { object } from 'yup';
import { requiredDecimal, within } from './fields.js';
import { tariffField } from './site.js';

const MAX_AMOUNT = 1_000_000;

export const calculatorSchema = object({
  consumptionKwh: within(requiredDecimal('Daily consumption'), 0, MAX_AMOUNT, ' kWh'),
  pvKwp: within(requiredDecimal('PV size'), 0, MAX_AMOUNT, ' kWp'),
  sunHours: within(requiredDecimal('Peak sun hours'), 0, 24),
  batteryKwh: within(requiredDecimal('Battery size'), 0, MAX_AMOUNT, ' kWh'),
  tariffPerKwh: tariffField.required('Tariff is required'),
});
