export { button } from './interact.js';

export const siteCard = (page, name) =>
  page.getByRole('button').filter({ hasText: name, has: page.getByText('PV', { exact: true }) });

/** A live report from the test battery and inverter. */
export const report = ({ socPct = 64, tempC = 24, pvKw = 2.8 } = {}) => ({
  points: [
    { serial: 'B1', socPct, tempC, batteryKw: 1.2 },
    { serial: 'I1', pvKw, loadKw: 0.9, gridKw: -0.7 },
  ],
});
