import { BinaryBitmap, Code128Reader, HybridBinarizer, RGBLuminanceSource } from '@zxing/library';
import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { addCopy, addLibrary, addMember, addTitle } from '../../server/test/support/factories';
import type { TestRegion } from '../../server/test/support/region';
import { expect } from '../support/test';

/** Two libraries, a print title with a copy at Central, and a member of each library. */
export async function printScene(region: TestRegion) {
  const central = await addLibrary(region, { name: 'Central Library' });
  const harbour = await addLibrary(region, { name: 'Harbour Library' });
  const title = await addTitle(region, { title: 'Middlemarch', author: 'George Eliot', isbn: '9780141439549' });
  const copy = await addCopy(region, title.id, central.id, { callNumber: 'F ELI' });
  const ada = await addMember(region, { name: 'Ada Whitlock', homeLibraryId: central.id });
  const ben = await addMember(region, { name: 'Ben Okafor', homeLibraryId: harbour.id });
  return { central, harbour, title, copy, ada, ben };
}

export const cardBarcode = (page: Page) => page.getByRole('img', { name: /^Card barcode/ });

/**
 * Reads the card as a scanner would: from its pixels, with a decoder that is not ours. The picture is of the card alone,
 * since this decoder gives up on a row that starts in the dark theme's ground.
 */
export async function scanScreen(page: Page): Promise<string> {
  await expect(cardBarcode(page)).toBeVisible();
  let text = '';
  await expect(async () => {
    const { data, info } = await sharp(await cardBarcode(page).screenshot())
      .greyscale()
      .raw()
      .toBuffer({ resolveWithObject: true });
    const pixels = new RGBLuminanceSource(new Uint8ClampedArray(data), info.width, info.height);
    text = new Code128Reader().decode(new BinaryBitmap(new HybridBinarizer(pixels))).getText();
  }).toPass({ timeout: 20_000 });
  return text;
}
