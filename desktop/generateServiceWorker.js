// Runs after the export, and writes dist/sw.js, which precaches every file of the app.
const path = require('node:path');

const { generateSW } = require('workbox-build');

const OUTPUT_DIRECTORY = path.join(__dirname, 'dist');
const MAX_FILE_BYTES = 20 * 1024 * 1024;

async function generateServiceWorker() {
  const { count, size, warnings } = await generateSW({
    swDest: path.join(OUTPUT_DIRECTORY, 'sw.js'),
    globDirectory: OUTPUT_DIRECTORY,
    globPatterns: ['**/*'],
    globIgnores: ['**/*.map', 'metadata.json'],
    maximumFileSizeToCacheInBytes: MAX_FILE_BYTES,
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [/^\/api\//],
    clientsClaim: true,
    importScripts: ['/claim-clients.js'],
    cleanupOutdatedCaches: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
  });
  if (warnings.length > 0) throw new Error(`The precache is incomplete: ${warnings.join(' ')}`);
  console.log(`sw.js precaches ${count} files, ${(size / 1e6).toFixed(1)} MB.`);
}

void generateServiceWorker();
