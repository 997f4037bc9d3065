const DEVICE_FIELDS = {
  inverter: ['pvKw', 'loadKw', 'gridKw'],
  battery: ['batteryKw', 'socPct', 'tempC', 'voltageV', 'currentA'],
  generator: ['genKw'],
};

/** A recording has no devices, so its columns are shared among those that would measure them. */
export function equipmentFor(recordedFields) {
  const groups = Object.entries(DEVICE_FIELDS)
    .map(([kind, fields]) => ({
      kind,
      serial: `REPLAY-${kind.toUpperCase()}`,
      fields: fields.filter((field) => recordedFields.includes(field)),
    }))
    .filter(({ fields }) => fields.length > 0);
  return {
    devices: groups.map(({ serial, kind }) => ({ serial, kind, model: `Recorded ${kind}` })),
    pointsOf: (values) =>
      groups.map(({ serial, fields }) => {
        const point = { serial };
        for (const field of fields) point[field] = values[field];
        return point;
      }),
  };
}
