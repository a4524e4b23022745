import { encodeWav } from '@/audio/wav';
import { device } from '@/device';
import type { PlayerStatus } from '@/device/player/types';

import { phone } from '../../doubles/phone';

/** Three seconds in which each sample is its own time in ms. */
const CLOCK = encodeWav(
  Int16Array.from({ length: 96_000 }, (_, i) => i / 32),
  32_000,
);

async function load(name = 'clock.wav') {
  const statuses: PlayerStatus[] = [];
  const { uri } = await device.files.audio.locate(name);
  return { statuses, player: await device.speaker.load(uri, (status) => statuses.push(status)) };
}

beforeEach(() => phone.audio.write('clock.wav', CLOCK));

test('sounds with the silent switch on, before anything was recorded, and reports every 100 ms', async () => {
  const { player, statuses } = await load();
  player.play();
  await phone.wait(500);
  expect(phone.sounding()).toHaveLength(1);
  expect(statuses.map(({ positionMs }) => positionMs)).toEqual([0, 100, 200, 300, 400, 500]);
  expect(player.positionMs()).toBe(500);
});

test('sets playback mode after a kill in mid-recording', async () => {
  await device.microphone.requestPermission();
  await device.microphone.start('take.wav', { withTones: false }, { onProgress() {}, onFault() {} });
  await phone.kill();
  await load();
  expect(phone.audioMode()).toBe('playback');
});

test('a seek lands on the right audio', async () => {
  const { player } = await load();
  await player.seek(1_750);
  expect(phone.players()[0].samples(1)[0]).toBe(1_750);
});

test('reports the end once, and a seek afterwards does not start it again', async () => {
  const { player, statuses } = await load();
  player.play();
  await phone.wait(4_000);
  expect(statuses.filter(({ ended }) => ended)).toEqual([
    { playing: false, positionMs: 3_000, ended: true, error: null },
  ]);
  await player.seek(0);
  await phone.wait(500);
  expect(phone.players()).toMatchObject([{ sounding: false, positionMs: 0 }]);
});

test('a call shows as a pause, and a player paused meanwhile stays paused after it', async () => {
  const { player, statuses } = await load();
  player.play();
  await phone.wait(500);
  await phone.startCall();
  expect(statuses.at(-1)?.playing).toBe(false);
  player.pause();
  await phone.endCall();
  await phone.wait(500);
  expect(phone.players()).toMatchObject([{ sounding: false, positionMs: 500 }]);
});

test('opening a take during a call leaves the call off the loudspeaker', async () => {
  await phone.startCall();
  await load();
  expect(phone.isOnSpeakerphone()).toBe(false);
});

test('release frees the player, and later calls do nothing', async () => {
  const { player, statuses } = await load();
  player.play();
  await phone.wait(500);
  const reported = statuses.length;
  player.release();
  player.play();
  player.pause();
  await player.seek(0);
  player.release();
  await phone.wait(500);
  expect([phone.players(), statuses.length, player.positionMs()]).toEqual([[], reported, 500]);
});

test.each(['missing.wav', 'garbled.wav'])('loading %s rejects and leaves no player', async (name) => {
  phone.audio.write('garbled.wav', new Uint8Array(500).fill(7));
  await expect(load(name)).rejects.toThrow('could not be loaded');
  expect(phone.players()).toEqual([]);
});

test('plays after the documents folder has moved', async () => {
  await load();
  await phone.kill();
  phone.moveDocuments();
  (await load()).player.play();
  expect(phone.sounding()).toHaveLength(1);
});
