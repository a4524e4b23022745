import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import type { Pair } from '@/analysis';
import { AnalyzeOffer } from '@/components/compare/AnalyzeOffer';
import { ByNoteSwitch } from '@/components/compare/ByNoteSwitch';
import { Overlay } from '@/components/compare/Overlay';
import { SwapBar } from '@/components/compare/SwapBar';
import { TakeCard } from '@/components/compare/TakeCard';
import { WithTake } from '@/components/takes/WithTake';
import { Segments } from '@/components/ui/choices';
import { Screen } from '@/components/ui/screen';
import { Pending } from '@/components/ui/states';
import { FIXED_BOX_FONT_SCALE, Text } from '@/components/ui/text';
import { UNLABELED } from '@/constants/vocabulary';
import { useComparison, useLineUp } from '@/context/comparison';
import type { ScreenProps } from '@/context/routes';
import type { Take } from '@/db/takes';

const MODES = { single: 'Play one at a time', sync: 'Sync start' };
const NO_MATCH = 'These takes don’t line up as one melody, so Swap goes to the same fraction.';

function TwoTakes({ takes }: { takes: Pair<Take> }): ReactNode {
  const { linedUp, query } = useLineUp(takes);
  const comparison = useComparison(takes, linedUp?.path ?? null);
  const mode = useStore(comparison.state, (state) => state.mode);
  const analyzed = takes.every(({ analysisStatus }) => analysisStatus === 'done');
  const songs = new Set(takes.map(({ title }) => title ?? UNLABELED));

  return (
    <Screen
      // The last analysis ends at the foot of the page. A new key brings its outcome, at the top, into view.
      key={String(analyzed)}
      title="Compare"
      subtitle={
        <Text
          kind="caption"
          numberOfLines={1}
          maxFontSizeMultiplier={FIXED_BOX_FONT_SCALE}
          className="self-start"
        >
          {[...songs].join(' and ')}
        </Text>
      }
      footer={<SwapBar comparison={comparison} phrases={linedUp?.phrases} />}
    >
      <View className="gap-3">
        {analyzed && linedUp === undefined && <Pending query={query} />}
        {linedUp === null && <Text kind="caption">{NO_MATCH}</Text>}
        {linedUp && <Overlay takes={takes} comparison={comparison} linedUp={linedUp} />}
        <Segments label="Mode" options={MODES} value={mode} onChange={comparison.setMode} />
        <TakeCard take={takes[0]} side={0} comparison={comparison} />
        <TakeCard take={takes[1]} side={1} comparison={comparison} />
      </View>
      {linedUp && <ByNoteSwitch comparison={comparison} />}
      {!analyzed && <AnalyzeOffer takes={takes} />}
    </Screen>
  );
}

export function CompareScreen({ route: { params } }: ScreenProps<'Compare'>): ReactNode {
  return (
    <WithTake takeId={params.a} title="Compare">
      {(a) => (
        <WithTake takeId={params.b} title="Compare">
          {(b) => <TwoTakes takes={[a, b]} />}
        </WithTake>
      )}
    </WithTake>
  );
}
