import path from 'node:path';

/** Builds the preview and serves it on the loopback interface while `visit` runs. */
export async function serveProductionBuild(
  visit: (url: string) => Promise<void>,
): Promise<void> {
  const { build, preview } = await import('vite');
  const config = {
    configFile: path.join(__dirname, 'vite.config.mts'),
    logLevel: 'error',
  } as const;
  await build(config);
  const server = await preview(config);
  try {
    await visit(server.resolvedUrls?.local[0] ?? '');
  } finally {
    await server.close();
  }
}
