/** `fault` is null, 'fails' or 'hangs'. */
export const storage = { items: new Map(), fault: null };

async function reach() {
  if (storage.fault === 'fails') throw new Error('database or disk is full');
  if (storage.fault === 'hangs') await new Promise(() => {});
}

export default {
  async getItem(key) {
    await reach();
    return storage.items.get(key) ?? null;
  },
  async setItem(key, value) {
    await reach();
    storage.items.set(key, value);
  },
};
