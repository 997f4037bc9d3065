import { createEmitter } from '../helpers/store';

const taps = createEmitter();
const showing = new Set();

// Browsers offer notifications only over HTTPS and on localhost. Chrome on Android grants the
// permission, but then shows them only through a service worker.
const isSupported = () =>
  window.isSecureContext &&
  'Notification' in window &&
  !/Android.*Chrome/.test(navigator.userAgent);

/** PushChannel in a browser. See pushChannel.js for what each call promises. */
export const pushChannel = {
  async register() {
    if (isSupported()) await Notification.requestPermission();
    return pushChannel.permissionState();
  },

  async permissionState() {
    if (!isSupported()) return 'unsupported';
    return Notification.permission === 'default' ? 'undetermined' : Notification.permission;
  },

  onAlert: taps.subscribe,

  async show({ id, title, body, severity, target }) {
    const requireInteraction = severity === 'critical';
    const notification = new Notification(title, { body, tag: id, requireInteraction });
    showing.add(notification);
    notification.onclose = () => showing.delete(notification);
    notification.onclick = () => {
      window.focus();
      notification.close();
      taps.emit(target);
    };
  },

  async dismissAll() {
    showing.forEach((notification) => notification.close());
  },
};
