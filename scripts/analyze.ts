/** Prints one line of JSON for each WAV file: npm run -s analyze -- A.wav B.wav */
import { reportOf } from '@/analysis';

import { analyzeFile } from './analyzeFile';

async function main(paths: string[]): Promise<void> {
  if (paths.length === 0) {
    console.error('Usage: npm run -s analyze -- A.wav [B.wav ...]');
    process.exitCode = 2;
  }
  for (const file of paths) {
    const report = await analyzeFile(file).then(reportOf, (error: Error) => {
      process.exitCode = 1;
      return { status: 'error', message: error.message };
    });
    console.log(JSON.stringify({ file, ...report }));
  }
}

void main(process.argv.slice(2));
