/** On a phone the list is five strings in the bundle, which stay unread until this call. */
export async function loadTowns() {
  return require('../../../generated/towns.js').default;
}
