import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Screen, type ScreenFrameProps } from '@/components/ui/screen';
import { FIXED_BOX_FONT_SCALE, Text } from '@/components/ui/text';
import { UNLABELED } from '@/constants/vocabulary';
import type { Take } from '@/db/takes';
import { formatDate } from '@/utils/format';
import { AnalysisHelp } from './AnalysisHelp';

export const ANALYSIS_TITLE = 'Analysis';

interface Props extends Pick<ScreenFrameProps, 'list' | 'footer' | 'children'> {
  take: Take;
}

/** The header that every state of the analysis shares. A long title is cut short, and the date never is. */
export function AnalysisFrame({ take, ...props }: Props): ReactNode {
  const subtitle = (
    <View accessible className="flex-row gap-1">
      <Text kind="caption" numberOfLines={1} maxFontSizeMultiplier={FIXED_BOX_FONT_SCALE} className="shrink">
        {take.title ?? UNLABELED}
      </Text>
      <Text kind="caption" maxFontSizeMultiplier={FIXED_BOX_FONT_SCALE} className="shrink-0">
        {`· ${formatDate(take.localDay)}`}
      </Text>
    </View>
  );
  return <Screen title={ANALYSIS_TITLE} subtitle={subtitle} actions={<AnalysisHelp />} {...props} />;
}
