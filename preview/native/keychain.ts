/** The keychain, in the browser's cache storage: apart from what AsyncStorage uses. */
type Options = { service: string };

export const ACCESSIBLE = {};

const store = (): Promise<Cache> => caches.open('keychain');

export async function setGenericPassword(
  _username: string,
  password: string,
  { service }: Options,
): Promise<void> {
  await (await store()).put(`/${service}`, new Response(password));
}

export async function getGenericPassword({
  service,
}: Options): Promise<{ password: string } | false> {
  const item = await (await store()).match(`/${service}`);
  return item ? { password: await item.text() } : false;
}

export async function resetGenericPassword({ service }: Options): Promise<void> {
  await (await store()).delete(`/${service}`);
}
