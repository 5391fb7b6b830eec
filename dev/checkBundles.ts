/** Reports the size of an `expo export --source-maps` and fails if it holds development code. */
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const DEVELOPMENT_SOURCE = /^\/?(dev|test|e2e|server)\/|^\/?src\/.*\.test\./;
const APP_SOURCE = /^\/?src\/app\//;

interface ExportMetadata {
  fileMetadata: Record<string, { bundle: string; assets: { path: string }[] }>;
}

const [outputDirectory = 'dist'] = process.argv.slice(2);

function readJson<Content>(relativePath: string): Content {
  return JSON.parse(readFileSync(path.join(outputDirectory, relativePath), 'utf8'));
}

function formatTotalSize(relativePaths: string[]): string {
  const sizes = relativePaths.map((file) => statSync(path.join(outputDirectory, file)).size);
  return `${(sizes.reduce((sum, size) => sum + size, 0) / 1e6).toFixed(2)} MB`;
}

const { fileMetadata } = readJson<ExportMetadata>('metadata.json');
for (const [platform, { bundle, assets }] of Object.entries(fileMetadata)) {
  const assetPaths = [...new Set(assets.map((asset) => asset.path))];
  console.log(
    `${platform}: bytecode ${formatTotalSize([bundle])}, assets ${formatTotalSize(assetPaths)}`,
  );

  const { sources } = readJson<{ sources: string[] }>(`${bundle}.map`);
  if (!sources.some((source) => APP_SOURCE.test(source))) {
    throw new Error(
      `The ${platform} source map lists no file of src/app; its path format changed.`,
    );
  }
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${developmentSources.join(', ')}.`);
  }
}
