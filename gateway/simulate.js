import { REPORT_INTERVAL_MS } from '../domain/timing.js';
import { startGateway } from './gateway.js';
import { createSimulatedSite } from './simulator/site.js';

/**
 * Runs a simulated site as a live gateway; see startGateway for the options and the result. Pass
 * a `site` from createSimulatedSite to choose its shape or to carry on from its history.
 */
export function startSimulator({
  site = createSimulatedSite(),
  intervalMs = REPORT_INTERVAL_MS,
  ...options
}) {
  function start({ uplink, applied }) {
    // Real equipment keeps its settings through a restart. A stop is not a setting.
    for (const command of applied) {
      if (command.kind !== 'estop' && site.commands.includes(command.kind)) site.apply(command);
    }
    uplink.setDevices(site.devices);

    const report = () => uplink.report(site.step(Date.now()));
    const timer = setInterval(report, intervalMs);
    uplink.on('welcome', ({ timezone }) => timezone && site.setTimezone(timezone));
    uplink.once('welcome', () => {
      report();
      timer.refresh();
    });
    return () => clearInterval(timer);
  }
  return startGateway({ commands: site.commands, carryOut: site.apply, start }, options);
}
