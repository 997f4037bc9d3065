import { randomUUID } from 'node:crypto';
import { COMMAND_KINDS } from '../../domain/commands.js';
import { MAX_DEVICES_PER_SITE } from '../../domain/limits.js';
import { assignChecks } from '../alerts/ruleChecks.js';
import { isOnline } from './Site.js';

// Retired devices keep their slots, because history refers to them.
const MAX_SLOTS = 1024;
const DETAILS = ['kind', 'name', 'model', 'firmwareVersion', 'capacityKwh', 'ratedKw'];

const hasRoom = (site) =>
  site.devices.filter((device) => !device.retiredAt).length < MAX_DEVICES_PER_SITE;

const noRoomFor = (serial) =>
  `No room for device "${serial}": a site has at most ${MAX_DEVICES_PER_SITE} devices. Retire one that is gone.`;

function addDevice(site, { serial, kind }) {
  const number = site.devices.filter((device) => device.kind === kind).length + 1;
  return site.addDevice({
    id: randomUUID(),
    siteId: site.id,
    slot: site.devices.length,
    serial,
    kind: null,
    name: `${kind[0].toUpperCase()}${kind.slice(1)} ${number}`,
    model: null,
    firmwareVersion: null,
    capacityKwh: null,
    ratedKw: null,
    fieldMask: 0,
    retiredAt: null,
    stopState: 'running',
  });
}

function updateDetails({ row }, described) {
  const changed = DETAILS.filter(
    (detail) => described[detail] && described[detail] !== row[detail],
  );
  for (const detail of changed) row[detail] = described[detail];
  return changed.length > 0;
}

/** Adds or updates the devices that a gateway lists. Returns a problem, or null. */
export function describeDevices(site, listed, now) {
  let problem = null;
  let changed = false;
  for (const described of listed) {
    let device = site.bySerial.get(described.serial);
    if (!device && !(hasRoom(site) && site.devices.length < MAX_SLOTS)) {
      problem = noRoomFor(described.serial);
      continue;
    }
    device ??= addDevice(site, described);
    if (!updateDetails(device, described)) continue;
    site.saveDevice(device);
    changed = true;
  }
  if (changed) assignChecks(site, now);
  return problem;
}

export function describeCommands(site, kinds = COMMAND_KINDS) {
  const commands = JSON.stringify(kinds);
  if (commands === site.row.commands) return;
  site.row.commands = commands;
  site.commits.addCommands(site);
}

/** Notes the fields that a device has been seen to report. Returns whether any was new. */
export function noteFields(site, device, mask) {
  if ((mask & ~device.fieldMask) === 0) return false;
  device.fieldMask |= mask;
  site.saveDevice(device);
  return true;
}

/** A retired device that reports again is watched again. Returns a problem, or null. */
export function reinstateDevice(site, device, now) {
  if (!hasRoom(site)) return noRoomFor(device.row.serial);
  device.retiredAt = null;
  site.saveDevice(device);
  assignChecks(site, now);
  return null;
}

/** Returns false, and changes nothing, if the device is online. */
export function retireDevice(site, deviceId, now) {
  const device = site.devices.find(({ id }) => id === deviceId);
  if (isOnline(device.kind === 'gateway' ? site.lastLiveAt : device.lastLiveAt, now)) return false;
  device.retiredAt ??= now;
  site.saveDevice(device);
  for (const alert of site.alerts.list()) {
    if (alert.deviceId === deviceId) site.alerts.clear(alert, now, 'device_retired');
  }
  assignChecks(site, now);
  return true;
}
