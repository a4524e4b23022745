import { files } from './files/files';
import { keyValue } from './keyValue/keyValue';
import { microphone } from './microphone/microphone';
import { scheduler } from './notifications/scheduler';
import { speaker } from './player/speaker';
import { openSql } from './sqlite/openSql';
import { network } from './system/network';
import { system } from './system/system';
import type { Device } from './types';

export const device: Device = {
  files,
  microphone,
  speaker,
  openSql,
  keyValue,
  scheduler,
  network,
  system,
};
