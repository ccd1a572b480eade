/**
 * Resolves to whether a permission is granted, asking only if asking can change that.
 * On Android every request pauses the app, which would pass for the driver leaving it.
 */
export async function ensurePermission(check, request) {
  const { granted, canAskAgain } = await check();
  return granted || (canAskAgain && (await request()).granted);
}
