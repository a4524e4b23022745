import type { ComponentRef, Ref } from 'react';
import type { View } from 'react-native';
import type { Timeline } from './timeline';

/** The ref for a view that a mouse wheel zooms. Only a browser has one. */
export const useWheel = (_timeline: Timeline): Ref<ComponentRef<typeof View>> => null;
