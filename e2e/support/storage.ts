/** The browser's private audio folder, as the app leaves it. */
import type { Page } from '@playwright/test';
import { readSamples, readWavLayout } from '@/audio/wav';
import { sourceOf, wavOf } from '../../tests/support/signals';

/** Closes the app and leaves recordings, by take id, which the next launch takes into the archive. */
export async function leaveRecordings(page: Page, recordings: Record<string, Float32Array>) {
  await page.goto('/storage-worker.js');
  for (const [id, samples] of Object.entries(recordings)) {
    await page.evaluate(
      async ([name, base64]) => {
        const root = await navigator.storage.getDirectory();
        const folder = await root.getDirectoryHandle('audio', { create: true });
        const file = await (await folder.getFileHandle(name, { create: true })).createWritable();
        await file.write(Uint8Array.from(atob(base64), (character) => character.charCodeAt(0)));
        await file.close();
      },
      [`${id}.wav`, Buffer.from(wavOf(samples)).toString('base64')],
    );
  }
}

export async function storedAudio(page: Page) {
  const urls = await page.evaluate(async () => {
    const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle('audio');
    const found: string[] = [];
    for await (const entry of folder.values()) {
      const reader = new FileReader();
      reader.readAsDataURL(await (entry as FileSystemFileHandle).getFile());
      await new Promise((loaded) => (reader.onload = loaded));
      found.push(reader.result as string);
    }
    return found;
  });
  return Promise.all(
    urls.map(async (url) => {
      const source = sourceOf(new Uint8Array(Buffer.from(url.split(',')[1], 'base64')));
      const layout = await readWavLayout(source);
      const { rateHz, sampleCount } = layout;
      const samples = Float32Array.from(await readSamples(source, layout, 0, sampleCount), (v) => v / 32_768);
      return { samples, rateHz, seconds: sampleCount / rateHz };
    }),
  );
}

/** The bytes of every private file, the database and its journal among them, a character for each. */
export function storedText(page: Page) {
  return page.evaluate(async () => {
    let all = '';
    const entries: FileSystemHandle[] = [await navigator.storage.getDirectory()];
    for (const entry of entries) {
      if (entry instanceof FileSystemDirectoryHandle)
        for await (const inner of entry.values()) entries.push(inner);
      if (entry instanceof FileSystemFileHandle)
        all += new TextDecoder('latin1').decode(await (await entry.getFile()).arrayBuffer());
    }
    return all;
  });
}
