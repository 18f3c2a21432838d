import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { WaveFile } from 'wavefile';
import { SOUND_DEFINITIONS } from './soundDefinitions';
import { SAMPLE_RATE, synthesizeSound } from './synthesizeSound';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../animation/content/sounds');

for (const [name, layers] of Object.entries(SOUND_DEFINITIONS)) {
  const file = new WaveFile();
  file.fromScratch(1, SAMPLE_RATE, '64', synthesizeSound(layers));
  file.toBitDepth('16');
  writeFileSync(path.join(OUTPUT_DIRECTORY, `${name}.wav`), file.toBuffer());
}
