import { energyParts, numberText, percentParts } from '../../helpers/formatNumber';
import { useUnits } from '../../hooks/useUnits';
import { Figure, FigureRow } from '../Figure';

/** The calculator's three results, or dashes while there are none. */
export function Estimate({ result, variant }) {
  const units = useUnits();
  return (
    <FigureRow>
      <Figure
        label="Daily yield"
        variant={variant}
        {...energyParts(result?.dailyYieldKwh, units)}
      />
      <Figure label="Self-use" variant={variant} {...percentParts(result?.selfUsePct)} />
      <Figure label="Yearly savings" variant={variant} value={numberText(result?.yearlySavings)} />
    </FigureRow>
  );
}
