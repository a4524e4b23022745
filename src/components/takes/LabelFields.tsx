import { type ReactNode, useEffect } from 'react';
import { type Control, useController } from 'react-hook-form';
import { ScrollView, View } from 'react-native';
import { Chip, ChipChoice } from '@/components/ui/choices';
import { Field } from '@/components/ui/field';
import { MAX_SEARCH_LENGTH } from '@/constants/limits';
import { TAKE_KINDS, type TakeKind } from '@/constants/vocabulary';
import { useSongSuggestions } from '@/context/songs';
import type { SongSuggestion } from '@/db/songs';
import { noteProblem, optionalTitleProblem } from '@/rules/validation';
import type { TakeLabel } from '@/services/takes/label';
import { sameTextKey } from '@/utils/text';

interface KnownSongsProps {
  songs: SongSuggestion[];
  picked?: SongSuggestion;
  onPick(title: string): void;
}

function KnownSongs({ songs, picked, onPick }: KnownSongsProps): ReactNode {
  if (songs.length === 0) return null;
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
          chosen={id === picked?.id}
          className="max-w-56"
          onPress={() => onPick(title)}
        />
      ))}
    </ScrollView>
  );
}

interface Props {
  control: Control<TakeLabel>;
  /** A known song brings its last kind, until the singer chooses one. */
  kindFollowsSong?: boolean;
}

/** Song, kind and note: one form for saving a take and for editing it. */
export function LabelFields({ control, kindFollowsSong }: Props): ReactNode {
  const { field: title, fieldState: titleState } = useController({ control, name: 'title' });
  const { field: kind, fieldState: kindState, formState } = useController({ control, name: 'kind' });
  const { data: songs = [] } = useSongSuggestions(title.value.slice(0, MAX_SEARCH_LENGTH));
  const picked = songs.find((song) => sameTextKey(song.title) === sameTextKey(title.value));

  const { onChange: setKind, onBlur: markKindChosen } = kind;
  const follows = kindFollowsSong && !kindState.isTouched;
  const songKind = (titleState.isDirty && picked?.lastKind) || formState.defaultValues?.kind;
  useEffect(() => {
    if (follows) setKind(songKind);
  }, [follows, songKind, setKind]);

  function chooseKind(chosen: TakeKind): void {
    markKindChosen();
    setKind(chosen);
  }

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
        <KnownSongs songs={songs} picked={picked} onPick={title.onChange} />
      </View>
      <ChipChoice label="Kind" options={TAKE_KINDS} value={kind.value} onChange={chooseKind} />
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
