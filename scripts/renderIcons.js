/** Renders assets/mark.svg to the icon and splash images that app.json names. */
const { readFileSync } = require('node:fs');
const path = require('node:path');
const { chromium } = require('@playwright/test');
const { findChromium } = require('./findChromium');

const ASSET_DIRECTORY = path.resolve(__dirname, '../assets');
const IMAGE_SIZE_PX = 1024;
const NAVY = '#0F172A';
// Only a centred circle of 61% of an adaptive icon's width survives every launcher mask.
const MASKED_SCALE = 0.62;

const VARIANTS = {
  icon: { background: `linear-gradient(#1E2C4F, ${NAVY})`, scale: 0.92 },
  'icon-dark': { scale: 0.92 },
  'icon-tinted': { background: '#000', tape: '#FFF', span: '#BBB', scale: 0.92 },
  'adaptive-foreground': { scale: MASKED_SCALE },
  'adaptive-monochrome': { tape: '#FFF', scale: MASKED_SCALE },
  splash: { tape: '#F5B800', span: NAVY },
  'splash-dark': {},
};

function createPageHtml({ background = 'none', tape = '#FFD60A', span = '#FFF', scale = 1 }) {
  return `<style>
    body { margin: 0; height: 100vh; background: ${background} }
    svg { display: block; scale: ${scale} }
    .tape { fill: ${tape} }
    .span { color: ${span} }
  </style>${readFileSync(path.join(ASSET_DIRECTORY, 'mark.svg'), 'utf8')}`;
}

async function renderIcons() {
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage({ viewport: { width: IMAGE_SIZE_PX, height: IMAGE_SIZE_PX } });
  for (const [name, variant] of Object.entries(VARIANTS)) {
    await page.setContent(createPageHtml(variant));
    await page.screenshot({
      path: path.join(ASSET_DIRECTORY, `${name}.png`),
      omitBackground: !variant.background,
    });
  }
  await browser.close();
}

void renderIcons();
