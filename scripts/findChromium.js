const { execSync } = require('node:child_process');

/** The installed browser that Playwright drives, instead of downloading its own. */
function findChromium() {
  return (
    process.env.CHROMIUM_PATH ??
    execSync('command -v chromium || command -v chromium-browser', { encoding: 'utf8' }).trim()
  );
}

module.exports = { findChromium };
