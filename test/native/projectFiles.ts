import { readFileSync } from 'node:fs';
import path from 'node:path';

export function resolveProjectPath(relativePath: string): string {
  return path.resolve(__dirname, '../..', relativePath);
}

export function readProjectFile(relativePath: string): string {
  return readFileSync(resolveProjectPath(relativePath), 'utf8');
}

/** Returns the first capture group of each match of the global `pattern`. */
export function findCaptures(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].flatMap(match => match[1] ?? []);
}
