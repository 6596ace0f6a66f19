/** Faces, dances and accessories: the backend's list once it has come, and the bundled one until then. */
import { useMemo } from 'react';
import { useRecoilValue } from 'recoil';
import { ACCESSORIES } from '../../protocol/catalog/accessories';
import { DANCES } from '../../protocol/catalog/dances';
import { FACES } from '../../protocol/catalog/faces';
import type { CatalogType } from '../../protocol/records';
import { catalogName } from '../i18n';
import { accessoriesState, catalogState } from './atoms';
import { useServerUrl } from './phone';

/** The name is in the interface language. `previewUrl` is for an item with no bundled art. */
export type CatalogEntry = { id: string; name: string; previewUrl?: string };

const BUNDLED = { face: FACES, dance: DANCES, accessory: ACCESSORIES };

export function useCatalog(type: CatalogType): CatalogEntry[] {
  const items = useRecoilValue(catalogState);
  const serverUrl = useServerUrl();
  return useMemo(() => {
    const listed: { id: string; name: string; previewUrl?: string | null }[] =
      items?.filter(item => item.type === type) ?? BUNDLED[type];
    const absolute = (url: string): string => (/^https?:/i.test(url) ? url : `${serverUrl}/${url}`);
    return listed.map(({ id, name, previewUrl }) => ({
      id,
      name: catalogName(type, id, name),
      previewUrl: previewUrl ? absolute(previewUrl) : undefined,
    }));
  }, [items, serverUrl, type]);
}

export function useOwnedAccessories(): CatalogEntry[] {
  const catalog = useCatalog('accessory');
  return useRecoilValue(accessoriesState).map(
    ({ id, name }) =>
      catalog.find(item => item.id === id) ?? { id, name: catalogName('accessory', id, name) },
  );
}
