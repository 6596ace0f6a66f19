/** The catalogue as the API serves it, from the same drawings that the app bundles. */
import { ACCESSORIES, ACCESSORY_LINE_WIDTH } from '../protocol/catalog/accessories';
import { DANCES } from '../protocol/catalog/dances';
import { oval, paintOf, SCREEN_COLOR, solid, type Shape } from '../protocol/catalog/drawing';
import { faceById, FACES } from '../protocol/catalog/faces';
import type { CatalogItem, CatalogType } from '../protocol/records';

type Entry = { id: string; type: CatalogType; name: string; paths: string };

const kebab = (name: string): string => name.replace(/[A-Z]/g, '-$&').toLowerCase();

function path(shape: Shape, lineWidth?: number): string {
  const attributes = Object.entries(paintOf(shape, lineWidth));
  return `<path ${attributes.map(([name, value]) => `${kebab(name)}="${value}"`).join(' ')}/>`;
}

const facePaths = (id: string): string =>
  [solid(oval(50, 50, 50), SCREEN_COLOR), ...faceById(id).layers.flatMap(layer => layer.shapes)]
    .map(shape => path(shape))
    .join('');

const ENTRIES: Entry[] = [
  ...FACES.map((art): Entry => ({ ...art, type: 'face', paths: facePaths(art.id) })),
  ...DANCES.map((art): Entry => ({ ...art, type: 'dance', paths: facePaths(art.faceId) })),
  ...ACCESSORIES.map((art): Entry => ({
    ...art,
    type: 'accessory',
    paths: art.shapes.map(shape => path(shape, ACCESSORY_LINE_WIDTH)).join(''),
  })),
];

/** `previewUrl` is relative to the catalogue's own address, so it holds behind any proxy. */
export function listCatalog(only?: CatalogType): CatalogItem[] {
  return ENTRIES.filter(({ type }) => !only || type === only).map(({ id, type, name }) => ({
    id,
    type,
    name,
    previewUrl: `catalog/${id}/preview`,
  }));
}

export function previewSvg(id: string): string | undefined {
  const entry = ENTRIES.find(item => item.id === id);
  return (
    entry && `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">${entry.paths}</svg>`
  );
}
