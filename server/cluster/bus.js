import { EventEmitter } from 'node:events';

/** Carries events to listeners on this server and, through `forward`, on every other one. */
export class Bus extends EventEmitter {
  forward = null;

  /** Call it after the change is committed. `payload` must survive JSON. */
  publish(name, payload) {
    this.emit(name, payload);
    this.forward?.(name, payload);
  }

  /** Sends a message to the live sockets of a site's members. */
  tellSite(siteId, message) {
    this.publish('site-message', { siteId, message });
  }

  /** Tells a site's members that something they may have fetched is out of date. */
  siteChanged(siteId, what) {
    this.tellSite(siteId, { type: 'changed', siteId, what });
  }
}
