/** Prints one line of JSON for each WAV file: npm run -s analyze -- A.wav B.wav */
import { open } from 'node:fs/promises';

import { type Report, reportOf } from '@/analysis';
import { analyzeAudio } from '@/services/studio/analyzeAudio';

async function analyzeFile(path: string): Promise<Report> {
  const file = await open(path);
  try {
    const { size } = await file.stat();
    const read = async (offset: number, length: number): Promise<Uint8Array> => {
      const { buffer, bytesRead } = await file.read(new Uint8Array(length), 0, length, offset);
      return buffer.subarray(0, bytesRead);
    };
    return reportOf(await analyzeAudio({ size, read }));
  } finally {
    await file.close();
  }
}

async function main(paths: string[]): Promise<void> {
  if (paths.length === 0) {
    console.error('Usage: npm run -s analyze -- A.wav [B.wav ...]');
    process.exitCode = 2;
  }
  for (const file of paths) {
    const report = await analyzeFile(file).catch((error: Error) => {
      process.exitCode = 1;
      return { status: 'error', message: error.message };
    });
    console.log(JSON.stringify({ file, ...report }));
  }
}

void main(process.argv.slice(2));
