/** Prints one line of JSON for each pair of WAV files: npm run -s align -- A.wav B.wav A2.wav B2.wav */
import { align, type Alignment, NO_CLEAR_SINGING, type VoiceAnalysis } from '@/analysis';
import { runPaced } from '@/utils/pacer';

import { analyzeFile } from './analyzeFile';

type Outcome = Pick<Alignment, 'path' | 'semitones'> | { path: null; reason: string };

async function alignFiles(files: string[]): Promise<Outcome> {
  const analyses: VoiceAnalysis[] = [];
  for (const file of files) {
    const analysis = await analyzeFile(file).catch((error: Error) => {
      throw new Error(`${file}: ${error.message}`);
    });
    if (!analysis) return { path: null, reason: `${file}: ${NO_CLEAR_SINGING}` };
    analyses.push(analysis);
  }
  const alignment = await runPaced(align(analyses[0], analyses[1]));
  if (!alignment) return { path: null, reason: 'These don’t line up as one melody.' };
  return { path: alignment.path, semitones: alignment.semitones };
}

async function main(paths: string[]): Promise<void> {
  if (paths.length === 0 || paths.length % 2 === 1) {
    if (paths.length > 0) console.error(`Files come in pairs, and ${paths.at(-1)} has no partner.`);
    console.error('Usage: npm run -s align -- A.wav B.wav [A2.wav B2.wav ...]');
    process.exitCode = 2;
    return;
  }
  for (let first = 0; first < paths.length; first += 2) {
    const outcome = await alignFiles(paths.slice(first, first + 2)).catch((error: Error) => {
      console.error(error.message);
      process.exitCode = 1;
      return { path: null, error: error.message };
    });
    console.log(JSON.stringify(outcome));
  }
}

void main(process.argv.slice(2));
