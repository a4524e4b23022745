import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Waveform } from '@/components/player/Waveform';
import { RowCard } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { FIXED_BOX_FONT_SCALE, Text } from '@/components/ui/text';
import { TAKE_KINDS, UNLABELED } from '@/constants/vocabulary';
import { useOpenTake } from '@/context/takes';
import type { Take } from '@/db/takes';
import { Chart, type Glyph, Star } from '@/lib/icons';
import { takeName } from '@/rules/takeNumber';
import { formatClock } from '@/utils/format';

function Badge({ label, icon, solid }: { label: string; icon: Glyph; solid?: boolean }): ReactNode {
  return (
    <View role="img" aria-label={label}>
      <Icon of={icon} size={16} color={solid ? 'foreground' : 'muted'} filled={solid} />
    </View>
  );
}

function Badges({ take, children }: { take: Take; children: ReactNode }): ReactNode {
  return (
    <View className="min-h-6 flex-row items-center gap-1.5">
      {take.analysisStatus === 'done' && <Badge label="Analyzed" icon={Chart} />}
      {take.starred && <Badge label="Starred" icon={Star} solid />}
      {children}
    </View>
  );
}

interface Props {
  take: Take;
  /** In a list of one song's takes, the row leads with its number rather than its song. */
  inSong?: boolean;
  /** The part of its date that the list doesn't already show. */
  when: string;
  className?: string;
}

export const TakeRow = memo(function TakeRow({ take, inSong, when, className }: Props): ReactNode {
  const openTake = useOpenTake();
  return (
    <RowCard
      title={inSong ? takeName(take) : (take.title ?? UNLABELED)}
      detail={[when, formatClock(take.durationMs), TAKE_KINDS[take.kind]].join(' · ')}
      extra={take.excerpt ?? take.note}
      leading={
        <View className="h-14 w-14 items-center justify-center rounded-md bg-secondary">
          <Waveform peaks={take.peaks} width={41} height={30} />
        </View>
      }
      aside={
        <Badges take={take}>
          {!inSong && (
            <Text kind="label" maxFontSizeMultiplier={FIXED_BOX_FONT_SCALE} className="text-sm">
              {takeName(take)}
            </Text>
          )}
        </Badges>
      }
      className={className}
      onPress={() => openTake(take)}
    />
  );
});
