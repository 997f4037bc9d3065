export const isAlarmPath = (path) => /(^|\/)Alarms\//.test(path);

function valueIn(payload) {
  try {
    return JSON.parse(payload).value ?? null;
  } catch {
    return null;
  }
}

/** What a GX device has published: for each of its services, the value at each path. */
export function createServices() {
  const services = new Map();
  return {
    clear: () => services.clear(),

    /** Takes the part of a topic after the portal id, as in `battery/256/Dc/0/Power`. */
    update([type, instance, ...rest], payload) {
      if (rest.length === 0 || type === 'settings') return;
      const [id, path] = [`${type}/${instance}`, rest.join('/')];
      if (payload === '') {
        services.delete(id);
        return;
      }
      if (!services.has(id)) {
        const seenAt = performance.now();
        services.set(id, { id, type, instance: Number(instance), values: new Map(), seenAt });
      }
      const value = valueIn(payload);
      // An alarm whose state is unknown has not cleared, and a serial that was read stays true.
      if (value === null && (isAlarmPath(path) || /Serial(Number)?$/.test(path))) return;
      services.get(id).values.set(path, value);
    },

    /** The connected services that appeared before a time, and so have sent all their paths. */
    seenBefore: (time) =>
      [...services.values()]
        .filter(({ seenAt, values }) => seenAt <= time && values.get('Connected') !== 0)
        .sort((a, b) => a.type.localeCompare(b.type) || a.instance - b.instance),
  };
}

export function numberAt(service, path) {
  const value = service?.values.get(path);
  return typeof value === 'number' ? value : null;
}

export function textAt(service, path) {
  const value = service?.values.get(path);
  return (typeof value === 'string' && value.trim()) || null;
}
