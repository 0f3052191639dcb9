import { notFound } from '@library/domain/errors';
import { PAGE_SIZE } from '@library/domain/limits';
import type { Page } from '@library/domain/schemas/common';
import type { EResource, EResourceQuery, MediaUpload } from '@library/domain/schemas/eresource';
import { findByOriginal, listListings, pageTitleIds, type UploadRow } from '../../repositories/eresources';
import { imageUrl } from '../../system/mediaStore';
import type { Region } from '../region';
import { findMatch, titleFieldsOf } from './publishing';

async function describeAll({ db, now }: Region, titleIds: string[]): Promise<EResource[]> {
  const listings = await listListings(db, titleIds, now());
  return listings.map(({ coverKey, ...listing }) => ({ ...listing, coverUrl: imageUrl(coverKey) }));
}

export async function describeEResource(region: Region, titleId: string): Promise<EResource> {
  const [eresource] = await describeAll(region, [titleId]);
  if (!eresource) throw notFound('That e-resource');
  return eresource;
}

export async function pageEResources(region: Region, query: EResourceQuery): Promise<Page<EResource>> {
  const { ids, total } = await pageTitleIds(region.db, query);
  return { items: await describeAll(region, ids), total, page: query.page, pageSize: PAGE_SIZE };
}

export async function describeUpload(region: Region, upload: UploadRow): Promise<MediaUpload> {
  return {
    ...upload,
    coverUrl: imageUrl(upload.coverKey),
    fields: await titleFieldsOf(region, upload),
    sameFileTitleId: (await findByOriginal(region.db, upload.originalSha256))?.titleId ?? null,
    match: (await findMatch(region, upload)) ?? null,
  };
}
