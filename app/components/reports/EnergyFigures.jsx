import { energyParts } from '../../helpers/formatNumber';
import { useUnits } from '../../hooks/useUnits';
import { Figure, FigureRow } from '../Figure';

const FLOWS = [
  { key: 'pvKwh', label: 'PV', source: 'pv', always: true },
  { key: 'loadKwh', label: 'Load', source: 'load', always: true },
  { key: 'genKwh', label: 'Generator', source: 'generator' },
  { key: 'importKwh', label: 'Imported', source: 'grid', icon: 'transmission-tower-export' },
  { key: 'exportKwh', label: 'Exported', source: 'grid', icon: 'transmission-tower-import' },
];

/** A report's totals. A grid or generator that reported nothing is left out. */
export function EnergyFigures({ report, dimmed }) {
  const units = useUnits();
  return (
    <FigureRow>
      {FLOWS.filter(({ key, always }) => always || report?.[key] != null).map(
        ({ key, label, source, icon }) => (
          <Figure
            key={key}
            label={label}
            source={source}
            icon={icon}
            dimmed={dimmed}
            {...energyParts(report?.[key], units)}
          />
        ),
      )}
    </FigureRow>
  );
}
