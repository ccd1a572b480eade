/** On the web the list is a chunk of its own, fetched on first use. */
export async function loadTowns() {
  return (await import('../../../generated/towns.js')).default;
}
