const tapHandlers = new Set();

/** A PushChannel that records what it is asked to show. Set `permission` to refuse. */
export const pushChannel = {
  shown: [],
  permission: 'granted',

  register: async () => pushChannel.permission,
  permissionState: async () => pushChannel.permission,
  show: async (notification) => void pushChannel.shown.push(notification),
  dismissAll: async () => {},
  onAlert(handler) {
    tapHandlers.add(handler);
    return () => tapHandlers.delete(handler);
  },

  tap: ({ target }) => tapHandlers.forEach((handler) => handler(target)),
  reset: () => Object.assign(pushChannel, { shown: [], permission: 'granted' }),
};
