const fs = require('node:fs');
const path = require('node:path');

const PROJECT_DIRECTORY = path.join(__dirname, '../..');

/** Every request is answered by `serveProject`, so no server runs. */
const PAGE_URL = 'http://localhost/';

function createPageHtml() {
  const fontFaces = fs
    .readdirSync(path.join(PROJECT_DIRECTORY, 'assets/fonts'))
    .filter((fileName) => /\.[ot]tf$/.test(fileName))
    .map(
      (fileName) => `@font-face { font-family: "${path.parse(fileName).name}"; src: url(/assets/fonts/${fileName}); }`,
    );
  return `<!doctype html><meta charset="utf-8"><style>body { margin: 0; } ${fontFaces.join(' ')}</style>
    <script type="module">
      import { showSheet } from '/dev/widgets/renderers/showSheet';
      window.showSheet = showSheet;
    </script>`;
}

function serveProject(route) {
  const { pathname } = new URL(route.request().url());
  if (pathname === '/') return route.fulfill({ contentType: 'text/html', body: createPageHtml() });
  return route.fulfill({ path: path.join(PROJECT_DIRECTORY, path.extname(pathname) ? pathname : `${pathname}.js`) });
}

/** Draws `sheetJson` in the Playwright `page`, writes a PNG file to `imagePath`, and returns the layout defects. */
async function captureSheet(page, sheetJson, imagePath) {
  await page.route('**/*', serveProject);
  await page.goto(PAGE_URL);
  await page.evaluate(() => Promise.all(Array.from(document.fonts, (font) => font.load())));
  const defects = await page.evaluate((json) => window.showSheet(JSON.parse(json)), sheetJson);
  await page.locator('#sheet').screenshot({ path: imagePath, omitBackground: true });
  return defects;
}

module.exports = { captureSheet };
