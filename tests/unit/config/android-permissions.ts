import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { ResolvedConfig } from './resolved-config';

/** Returns the permissions that installed packages declare in their own Android manifests. */
export function listLibraryPermissions(): string[] {
  const { packages } = JSON.parse(readFileSync('package-lock.json', 'utf8'));
  return Object.keys(packages)
    .map((directory) => join(directory, 'android/src/main/AndroidManifest.xml'))
    .filter((path) => existsSync(path))
    .flatMap((path) => [
      ...readFileSync(path, 'utf8').matchAll(/<uses-permission[^>]*android:name="([^"]+)"/g),
    ])
    .map((match) => match[1]);
}

/** Merges the app's and the libraries' permissions as Gradle does: `tools:node="remove"` overrides any request. */
export function listRequestedPermissions({ manifest }: ResolvedConfig): string[] {
  const permissions = new Set(listLibraryPermissions());
  for (const { $: attributes } of manifest['uses-permission'] ?? []) {
    if (attributes['tools:node'] === 'remove') permissions.delete(attributes['android:name']);
    else permissions.add(attributes['android:name']);
  }
  return [...permissions];
}
