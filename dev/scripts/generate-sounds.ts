import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { SOUND_RENDERERS } from '../sounds/sound-definitions';
import { encodeWavFile } from '../sounds/wav-file';
import { APP_DIRECTORY } from './example-environment';
import { runScript } from './processes';

const OUTPUT_DIRECTORY = path.join(APP_DIRECTORY, 'assets/sounds');

runScript(async () => {
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  for (const [soundName, renderSound] of Object.entries(SOUND_RENDERERS)) {
    const fileName = `${soundName.replace(/[A-Z]/g, '-$&').toLowerCase()}.wav`;
    await writeFile(path.join(OUTPUT_DIRECTORY, fileName), encodeWavFile(renderSound()));
  }
});
