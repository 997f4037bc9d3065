import { EARLIEST_TS, LIVE_WINDOW_MS, SECOND_MS } from '../../domain/timing.js';

const TOLERANCE_MS = 2 * SECOND_MS;

/**
 * Dates reports without trusting the wall clock. A report is spooled with the machine's uptime and
 * an epoch, which holds the time of boot. An epoch starts from the wall clock, and is settled when
 * the server tells its time, which corrects all its reports at once. Nothing is sent before that,
 * and a settled epoch never changes, so a report that is sent twice has the same time twice.
 */
export function createTimekeeper(spool, clock) {
  const bootedAtByWall = () => clock.now() - clock.uptime();
  const startUptime = clock.uptime();
  let epoch = null;
  let lastStamp = -Infinity;

  function begin(bootedAt, settled) {
    epoch = { id: spool.addEpoch({ bootId: clock.bootId, bootedAt, settled }), bootedAt, settled };
  }

  // An earlier boot never met the server. Its clock stands if that is possible, since a clock
  // with no battery is often wrong only just after a boot. Otherwise it was as wrong as this one.
  function earlierBootedAt({ bootedAt, firstUptime, lastUptime }, wallErrorMs) {
    const latestEnd = epoch.bootedAt + startUptime + LIVE_WINDOW_MS;
    const fits = (start) => start + firstUptime >= EARLIEST_TS && start + lastUptime <= latestEnd;
    if (fits(bootedAt)) return bootedAt;
    // A clock that starts from nothing at each boot says nothing about how long the power was off.
    const keptRunning = bootedAtByWall() + startUptime > bootedAt + lastUptime;
    return keptRunning && fits(bootedAt - wallErrorMs) ? bootedAt - wallErrorMs : null;
  }

  return {
    /** The server's time, once `settle` has run. */
    now: () => epoch.bootedAt + clock.uptime(),

    stamp() {
      // The wall clock was set, most likely by NTP. Keep that in case this boot ends unsettled.
      if (epoch && !epoch.settled && Math.abs(bootedAtByWall() - epoch.bootedAt) > TOLERANCE_MS) {
        epoch.bootedAt = bootedAtByWall();
        spool.reviseBoot(clock.bootId, epoch.bootedAt);
      }
      if (!epoch) begin(bootedAtByWall(), false);
      // Uptime moves in coarse steps, and the server ignores a second report with the same time.
      lastStamp = Math.max(clock.uptime(), lastStamp + 1);
      return { epoch: epoch.id, uptime: lastStamp };
    },

    /** Takes the time in a welcome, and gives how far ahead of it the wall clock is. */
    settle(serverTime, roundTripMs) {
      const measured = Math.round(serverTime + roundTripMs / 2) - clock.uptime();
      const agrees = (bootedAt) => Math.abs(bootedAt - measured) <= TOLERANCE_MS + roundTripMs / 2;
      const byWall = bootedAtByWall();
      const wallErrorMs = agrees(byWall) ? 0 : byWall - measured;
      if (!epoch?.settled || !agrees(epoch.bootedAt)) begin(byWall - wallErrorMs, true);

      let spans;
      for (const { id, bootId, bootedAt } of spool.unsettledEpochs()) {
        if (bootId === clock.bootId) {
          spool.settleEpoch(id, epoch.bootedAt);
        } else {
          spans ??= spool.epochSpans();
          spool.settleEpoch(id, earlierBootedAt({ bootedAt, ...spans.get(id) }, wallErrorMs));
        }
      }
      return wallErrorMs;
    },
  };
}
