import { existsSync, readFileSync } from 'node:fs';

const PERMISSION = /<uses-permission[^>]*android:name="([^"]+)"[^>]*>/g;

/** The permissions left after merging Android manifests: those asked for and not removed. */
export function mergedPermissions(manifests: string[]): string[] {
  const asked = new Set<string>();
  const removed = new Set<string>();
  for (const [element, name = ''] of manifests.join('').matchAll(PERMISSION)) {
    (element.includes('tools:node="remove"') ? removed : asked).add(name);
  }
  return [...asked].filter((name) => !removed.has(name));
}

/** Throws if the app, or a package linked into it, leaves a permission in the Android release. */
export function checkNoPermissions(packages: string[]) {
  const manifests = [
    'android/app/src/release',
    'android/app/src/main',
    'node_modules/react-native/ReactAndroid/src/main',
    ...packages.map((name) => `node_modules/${name}/android/src/main`),
  ]
    .map((folder) => `${folder}/AndroidManifest.xml`)
    .filter(existsSync)
    .map((path) => readFileSync(path, 'utf8'));

  const left = mergedPermissions(manifests);
  if (left.length > 0) throw new Error(`The Android release would ask for ${left.join(', ')}.`);
}
