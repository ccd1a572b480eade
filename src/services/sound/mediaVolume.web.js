// A page can neither read nor set the device's volume.
export function raiseMediaVolume() {}

export function restoreMediaVolume() {}
