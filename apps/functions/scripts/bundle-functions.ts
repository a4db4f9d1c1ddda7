import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { context, type BuildContext } from 'esbuild';
import manifest from '../package.json';

/** Installed by Cloud Functions. Everything else, core included, is inlined in the bundle. */
const RUNTIME_DEPENDENCIES = {
  'firebase-admin': manifest.dependencies['firebase-admin'],
  'firebase-functions': manifest.dependencies['firebase-functions'],
};

/** Builds a deployable directory. The caller watches or disposes of the returned context. */
export async function bundleFunctions(
  entryPoint: string,
  outputDirectory: string,
): Promise<BuildContext> {
  await mkdir(outputDirectory, { recursive: true });
  const deployedManifest = {
    name: 'wellmet-functions',
    private: true,
    main: 'index.js',
    engines: { node: '22' },
    dependencies: RUNTIME_DEPENDENCIES,
  };
  await writeFile(
    path.join(outputDirectory, 'package.json'),
    JSON.stringify(deployedManifest, null, 2),
  );

  const buildContext = await context({
    entryPoints: [entryPoint],
    outfile: path.join(outputDirectory, 'index.js'),
    bundle: true,
    platform: 'node',
    target: 'node20',
    external: Object.keys(RUNTIME_DEPENDENCIES),
  });
  await buildContext.rebuild();
  return buildContext;
}
