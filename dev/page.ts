import escapeHtml from 'escape-html';

/** The frame of a stand-in's web page. `body` is HTML: escape what goes into it. */
export const standInPage = (
  title: string,
  brandColor: string,
  body: string,
): string => `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escapeHtml(title)}</title>
<style>
  body { margin: 0; font: 16px/1.45 system-ui, sans-serif; color: #222; background: #fff; }
  header { padding: 16px 20px; font-weight: 700; color: #fff; background: ${brandColor}; }
  main { max-width: 480px; margin: auto; padding: 20px; }
  h1 { font-size: 21px; line-height: 1.3; }
  small { color: #666; }
  button, .button { display: block; box-sizing: border-box; width: 100%; margin: 10px 0; padding: 14px;
    font: inherit; font-weight: 600; text-align: center; text-decoration: none; color: inherit;
    background: #fff; border: 2px solid ${brandColor}; border-radius: 10px; cursor: pointer; }
</style>
<header>${escapeHtml(title)}</header>
<main dir="auto">${body}</main>
</html>`;
