const tags = new Set();

export const display = { hasActivity: true, isKeptAwake: () => tags.size > 0 };

function requireActivity() {
  if (!display.hasActivity) throw new Error('The current activity is no longer available');
}

export async function activateKeepAwakeAsync(tag) {
  requireActivity();
  await Promise.resolve();
  tags.add(tag);
}

export async function deactivateKeepAwake(tag) {
  requireActivity();
  tags.delete(tag);
}
