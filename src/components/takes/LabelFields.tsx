import type { ReactNode } from 'react';
import { type Control, useController } from 'react-hook-form';
import { ScrollView, View } from 'react-native';
import { Chip, ChipChoice } from '@/components/ui/choices';
import { Field } from '@/components/ui/field';
import { MAX_SEARCH_LENGTH } from '@/constants/limits';
import { TAKE_KINDS } from '@/constants/vocabulary';
import { useSongSuggestions } from '@/context/songs';
import { noteProblem, optionalTitleProblem } from '@/rules/validation';
import type { TakeLabel } from '@/services/takes/label';
import { sameTextKey } from '@/utils/text';

function KnownSongs({ typed, onPick }: { typed: string; onPick(title: string): void }): ReactNode {
  const { data: songs } = useSongSuggestions(typed);
  if (!songs?.length) return null;
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      contentContainerClassName="gap-2"
    >
      {songs.map(({ id, title }) => (
        <Chip
          key={id}
          label={title}
          chosen={sameTextKey(title) === sameTextKey(typed)}
          className="max-w-56"
          onPress={() => onPick(title)}
        />
      ))}
    </ScrollView>
  );
}

/** Song, kind and note: one form for saving a take and for editing it. */
export function LabelFields({ control }: { control: Control<TakeLabel> }): ReactNode {
  const { field: title } = useController({ control, name: 'title' });
  const { field: kind } = useController({ control, name: 'kind' });
  return (
    <>
      <View className="gap-2">
        <Field
          control={control}
          name="title"
          label="Song"
          rule={optionalTitleProblem}
          placeholder="A title, or leave it unlabeled"
          autoCapitalize="words"
        />
        <KnownSongs typed={title.value.slice(0, MAX_SEARCH_LENGTH)} onPick={title.onChange} />
      </View>
      <ChipChoice label="Kind" options={TAKE_KINDS} value={kind.value} onChange={kind.onChange} />
      <Field
        control={control}
        name="note"
        label="Note"
        rule={noteProblem}
        placeholder="How did it feel? (optional)"
        multiline
      />
    </>
  );
}
