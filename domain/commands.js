const NOT_TAKEN = {
  schedule: "This site's gateway does not take a storage schedule",
  generator: "This site's gateway does not take a generator strategy",
  estop: "This site's gateway cannot stop devices",
};

/** What a gateway takes unless its hello says otherwise. */
export const COMMAND_KINDS = ['schedule', 'generator', 'estop'];

export const DEVICE_NOT_CONNECTED = 'Device not connected';

/** Why a gateway that takes these `commands` cannot be sent one of this kind, or null. */
export const unsupportedReason = (commands, kind) =>
  commands.includes(kind) ? null : NOT_TAKEN[kind];
