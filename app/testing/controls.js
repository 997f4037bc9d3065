export const A_SLOT = {
  days: [1],
  start: '01:00',
  end: '05:00',
  mode: 'charge',
  powerKw: 2,
  targetSocPct: 90,
};

export const aPush = (fields) => ({
  id: 'push-1',
  siteId: 'site-1',
  kind: 'schedule',
  deviceId: null,
  payload: {},
  state: 'pending',
  error: null,
  sentByName: 'Robin',
  sentAt: new Date().toISOString(),
  ...fields,
});
