import { WordBuffer } from './records.js';

/** Everything that one synced transaction will store, and what to announce once it has. */
export class Batch {
  /** For each report: its site's number, then its record. */
  journal = new WordBuffer();
  records = 0;
  receivedAt = 0;

  states = new Set();
  commands = new Set();
  devices = new Set();
  alerts = new Set();
  /** Sites that must be sealed right after this commit. */
  seals = new Set();

  telemetry = [];
  alertEvents = [];
  quietAlertSites = new Set();
  runningReports = [];
  replies = [];

  constructor() {
    /** Settles once the batch is synced, announced and sealed where asked. */
    this.done = new Promise((resolve, reject) => Object.assign(this, { resolve, reject }));
    this.done.catch(() => {});
  }
}
