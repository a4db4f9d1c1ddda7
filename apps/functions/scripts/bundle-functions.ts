import { cp, mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { context, type BuildContext } from 'esbuild';
import manifest from '../package.json';

const SOURCE_DIRECTORY = path.join(__dirname, '../src');

/** Installed by Cloud Functions. Everything else, core included, is inlined in the bundle. */
const RUNTIME_DEPENDENCIES = {
  'firebase-admin': manifest.dependencies['firebase-admin'],
  'firebase-functions': manifest.dependencies['firebase-functions'],
};

/** Files that the functions read at run time. */
const COPIED_DIRECTORIES = [
  { source: 'invite/page/images', destination: 'invite-page' },
  { source: 'wallet/pass-images', destination: 'pass-images' },
];

async function writeStaticFiles(outputDirectory: string) {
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
  for (const { source, destination } of COPIED_DIRECTORIES) {
    await cp(path.join(SOURCE_DIRECTORY, source), path.join(outputDirectory, destination), {
      recursive: true,
    });
  }
}

/** Builds a deployable directory. The caller watches or disposes of the returned build. */
export async function bundleFunctions(
  entryPoint: string,
  outputDirectory: string,
): Promise<Pick<BuildContext, 'watch' | 'dispose'>> {
  await writeStaticFiles(outputDirectory);
  const serverBuild = await context({
    entryPoints: [entryPoint],
    outfile: path.join(outputDirectory, 'index.js'),
    bundle: true,
    platform: 'node',
    target: 'node20',
    external: Object.keys(RUNTIME_DEPENDENCIES),
  });
  const invitePageBuild = await context({
    entryPoints: [path.join(SOURCE_DIRECTORY, 'invite/page/main.ts')],
    outdir: path.join(outputDirectory, 'invite-page'),
    bundle: true,
    minify: true,
    target: ['safari15', 'chrome90', 'firefox90'],
    loader: { '.woff2': 'file' },
  });

  const builds = [serverBuild, invitePageBuild];
  await Promise.all(builds.map((build) => build.rebuild()));
  return {
    async watch() {
      await Promise.all(builds.map((build) => build.watch()));
    },
    async dispose() {
      await Promise.all(builds.map((build) => build.dispose()));
    },
  };
}
