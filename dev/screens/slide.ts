import type { Page } from 'playwright-core';

/** Drags a confirm slider's thumb this part of the way along its track, in the page's direction. */
export const slide = async (
  page: Page,
  name: string,
  part: number = 1,
): Promise<void> => {
  const track = page.getByRole('button', { name, disabled: false });
  await track.scrollIntoViewIfNeeded();
  const { x, y, width, height } = (await track.boundingBox())!;
  const isMirrored = (await page.locator('html').getAttribute('dir')) === 'rtl';
  const along = (gone: number): number =>
    x + height / 2 + (width - height) * (isMirrored ? 1 - gone : gone);
  // Hovering waits for the thumb to come to rest.
  await track.locator('+ *').hover();
  await page.mouse.down();
  await page.mouse.move(along(part), y + height / 2, { steps: 4 });
  await page.mouse.up();
};
