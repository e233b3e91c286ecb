/** Keeps the page's calls whose "METHOD /path?query" matches from reaching the server. */
export const holdCalls = async (page, pattern) => {
  const held = [];
  let isHolding = true;
  await page.route('**/*', route => {
    const { pathname, search } = new URL(route.request().url());
    return isHolding &&
      pattern.test(`${route.request().method()} ${pathname}${search}`)
      ? held.push(route)
      : route.fallback();
  });
  const end = async settle => {
    isHolding = false;
    // Newest first, as a slow network may deliver them.
    for (const route of held.splice(0).reverse()) {
      await settle(route);
    }
  };
  return {
    held,
    release: () =>
      end(async route => route.fulfill({ response: await route.fetch() })),
    fail: () => end(route => route.abort()),
    /** The server acts, and the page is left waiting. */
    loseAnswers: () => end(route => route.fetch()),
  };
};
