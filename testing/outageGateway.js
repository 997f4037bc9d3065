// A gateway that lives through part of a simulated day in moments, on a clock that was never set.
// Report N carries N as its load. It then runs on in real time until it is killed.
import { DAY_MS, REPORT_INTERVAL_MS } from '../domain/timing.js';
import { startGateway } from '../gateway/gateway.js';

const { from, to, dayEndedAt, dieAtWaiting, ...options } = JSON.parse(process.argv[2]);
let simulatedUptime = null;
const uptime = () => simulatedUptime ?? DAY_MS + Date.now() - dayEndedAt;
const clock = { uptime, now: uptime, bootId: 'one boot' };

function start({ uplink }) {
  uplink.setDevices([{ serial: 'I1', kind: 'inverter' }]);
  for (let number = from; number < to; number++) {
    simulatedUptime = number * REPORT_INTERVAL_MS;
    uplink.report([{ serial: 'I1', loadKw: number }]);
  }
  simulatedUptime = null;
  console.log('Spooled.');
  uplink.on('progress', () => {
    if (gateway.waiting <= dieAtWaiting) process.kill(process.pid, 'SIGKILL');
  });
  return () => {};
}

const gateway = startGateway({ commands: [], start }, { ...options, clock });
await gateway.finished;
