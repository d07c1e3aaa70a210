// Fails if a bundle from `npm run build` has a module from dev/ or test/, and prints bundle sizes.
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const BUNDLE_DIRECTORIES = [
  'dist/_expo/static/js/android',
  'dist/_expo/static/js/ios',
  'functions/lib',
];
/** Metro lists sources from the project root, and esbuild relative to the bundle. */
const TOOLING_SOURCE = /^(\/|(\.\.\/)*)(dev|test)\/|\.test\.tsx?$/;

for (const directory of BUNDLE_DIRECTORIES) {
  const mapName = readdirSync(directory).find((name) => name.endsWith('.map'));
  if (!mapName) {
    throw new Error(`${directory} has no source map; run "npm run build" first`);
  }
  const mapPath = path.join(directory, mapName);
  const { sources } = JSON.parse(readFileSync(mapPath, 'utf8')) as { sources: string[] };
  const toolingSources = sources.filter((source) => TOOLING_SOURCE.test(source));
  if (toolingSources.length > 0) {
    throw new Error(`${directory} bundles ${toolingSources.join(', ')}`);
  }
  const { size } = statSync(mapPath.replace(/\.map$/, ''));
  console.log(`${directory}: ${sources.length} modules, ${(size / 1e6).toFixed(2)} MB`);
}
