import AsyncStorage from '@react-native-async-storage/async-storage';

import { files } from './files';
import { microphone } from './microphone';
import { network } from './network';
import { scheduler } from './scheduler';
import { shell } from './shell';
import { speaker } from './speaker';
import { openSql } from './sql';
import type { Device } from './types';

export const device: Device = {
  files,
  microphone,
  speaker,
  openSql,
  keyValue: AsyncStorage,
  scheduler,
  network,
  shell,
};
