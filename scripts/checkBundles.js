/** Checks the bundles and source maps that `expo export --source-maps` wrote to dist/. */
const { readFileSync } = require('node:fs');
const path = require('node:path');

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../dist');
const ANDROID_BUNDLE_LIMIT_BYTES = 5_754_668;

const REQUIRED_SOURCES = [
  '/src/native/ar/ViroCameraView.tsx',
  '/src/native/storePurchaseService.ts',
  '/node_modules/@reactvision/react-viro/dist/components/AR/ViroARSceneNavigator.js',
];
const FORBIDDEN_SOURCES = [
  /^\/dev\//,
  /react-viro\/.*(Studio|Colocation|CloudAnchor|Replication|SharedFrame)/,
];
const VIRO_CLOUD_DOMAIN = 'reactvision.xyz';

function findProblems(platform, bundle, sources) {
  const problems = [
    ...REQUIRED_SOURCES.filter((source) => !sources.includes(source)).map(
      (source) => `lacks ${source}`,
    ),
    ...sources
      .filter((source) => FORBIDDEN_SOURCES.some((pattern) => pattern.test(source)))
      .map((source) => `contains ${source}`),
  ];
  if (bundle.includes(VIRO_CLOUD_DOMAIN)) problems.push(`contains the domain ${VIRO_CLOUD_DOMAIN}`);
  if (platform === 'android' && bundle.length >= ANDROID_BUNDLE_LIMIT_BYTES)
    problems.push(`is not under the limit of ${ANDROID_BUNDLE_LIMIT_BYTES} bytes`);
  return problems;
}

function readJson(relativePath) {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, relativePath), 'utf8'));
}

for (const platform of ['ios', 'android']) {
  const bundlePath = readJson('metadata.json').fileMetadata[platform].bundle;
  const bundle = readFileSync(path.join(OUTPUT_DIRECTORY, bundlePath));
  const { sources } = readJson(`${bundlePath}.map`);
  console.log(`${platform}: ${bundle.length} bytes of Hermes bytecode, ${sources.length} modules`);
  for (const problem of findProblems(platform, bundle, sources)) {
    console.error(`The ${platform} bundle ${problem}`);
    process.exitCode = 1;
  }
}
