import { open } from 'node:fs/promises';

import type { VoiceAnalysis } from '@/analysis';
import { analyzeAudio } from '@/services/studio/analyzeAudio';

/** Analyzes a WAV file on this computer. Null means that there was no clear singing. */
export async function analyzeFile(path: string): Promise<VoiceAnalysis | null> {
  const file = await open(path);
  try {
    const { size } = await file.stat();
    const read = async (offset: number, length: number): Promise<Uint8Array> => {
      const { buffer, bytesRead } = await file.read(new Uint8Array(length), 0, length, offset);
      return buffer.subarray(0, bytesRead);
    };
    return await analyzeAudio({ size, read });
  } finally {
    await file.close();
  }
}
