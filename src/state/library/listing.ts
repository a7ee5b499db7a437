import { summarize, templateIndex, type TemplateSummary } from '../../formats/records/template-index';
import type { Thunk } from '../root';
import type { RecordListing } from '../storage/record-repository';
import { libraryChanged } from './slice';

const INDEX_KEY = 'template-index';

/** Must run in the storage queue. The index only caches summaries: the record files are authoritative. */
export function listTemplates(): Thunk<Promise<RecordListing<TemplateSummary>>> {
  return async (dispatch, getState, { templates, device: { preferences } }) => {
    const readIndex = async (): Promise<TemplateSummary[]> => {
      const index = templateIndex.read((await preferences.getItem(INDEX_KEY).catch(() => null)) ?? '');
      return index.status === 'ok' ? index.value : [];
    };
    const cachedSummaries = getState().library.templates?.items ?? (await readIndex());
    const listing = await templates.listRecords(summarize, cachedSummaries);
    const cachedSet = new Set(cachedSummaries);
    if (
      listing.items.length === cachedSummaries.length &&
      listing.items.every((item) => cachedSet.has(item))
    ) {
      listing.items = cachedSummaries;
    } else {
      listing.items.sort((first, second) => (first.createdAt < second.createdAt ? 1 : -1));
      await preferences.setItem(INDEX_KEY, templateIndex.write(listing.items)).catch(() => undefined);
    }
    dispatch(libraryChanged({ templates: listing }));
    return listing;
  };
}

/** Must run in the storage queue. Pictures are written after the records that refer to them, so unreferenced ones are garbage. */
export function removeUnusedPictures(): Thunk<Promise<void>> {
  return async (dispatch, getState, { device: { files } }) => {
    try {
      const pictures = await files.list('pictures');
      const sessions = await Promise.all(
        (await files.list('sessions')).map((file) => files.readText('sessions', file)),
      );
      const { items, unreadable } = await dispatch(listTemplates());
      const rawRecords = [
        ...sessions,
        ...(await Promise.all(unreadable.map(({ file }) => files.readText('templates', file)))),
      ];
      const { workspace, template } = getState();
      const inUse = new Set([
        workspace.framed?.picture.id,
        template.current?.source?.pictureId,
        ...items.map(({ pictureId }) => pictureId),
      ]);
      for (const id of pictures) {
        if (!inUse.has(id) && !rawRecords.some((text) => text.includes(id)))
          await files.remove('pictures', id);
      }
    } catch {
      // On any read error, all pictures are kept until the next run.
    }
  };
}
