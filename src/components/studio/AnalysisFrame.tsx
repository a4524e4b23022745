import type { ReactNode } from 'react';
import { Screen, type ScreenFrameProps } from '@/components/ui/screen';
import { AnalysisHelp } from './AnalysisHelp';

export const ANALYSIS_TITLE = 'Analysis';

/** The header that every state of the analysis shares. */
export function AnalysisFrame(props: Pick<ScreenFrameProps, 'list' | 'footer' | 'children'>): ReactNode {
  return <Screen title={ANALYSIS_TITLE} actions={<AnalysisHelp />} {...props} />;
}
