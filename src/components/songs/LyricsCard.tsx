import { type ReactNode, useState } from 'react';
import { EditSheet } from '@/components/takes/EditSheet';
import { RowCard } from '@/components/ui/card';
import { Field } from '@/components/ui/field';
import { Icon } from '@/components/ui/icon';
import { useArchive } from '@/context/takes';
import type { Song } from '@/db/songs';
import { Lyrics } from '@/lib/icons';
import { lyricsProblem } from '@/rules/validation';
import { clip } from '@/utils/text';

const PREVIEW_LENGTH = 60;

function opening(lyrics: string): string {
  const start = clip(lyrics.split('\n', 1)[0], PREVIEW_LENGTH);
  return start === lyrics ? start : `${start.trimEnd()}…`;
}

/** The start of a song's lyrics, which opens all of them for editing. */
export function LyricsCard({ song: { id, lyrics } }: { song: Song }): ReactNode {
  const archive = useArchive();
  const [editing, setEditing] = useState(false);
  return (
    <>
      <RowCard
        title={lyrics ? 'Lyrics' : 'Add lyrics'}
        detail={opening(lyrics) || 'They show while you record.'}
        leading={<Icon of={Lyrics} size={24} />}
        onPress={() => setEditing(true)}
      />
      {editing && (
        <EditSheet<{ lyrics: string }>
          title={lyrics ? 'Edit lyrics' : 'Add lyrics'}
          values={{ lyrics }}
          save={(typed) => archive.setLyrics(id, typed.lyrics)}
          onClose={() => setEditing(false)}
        >
          {(control) => (
            <Field
              control={control}
              name="lyrics"
              label="Lyrics"
              rule={lyricsProblem}
              placeholder="Type or paste the words"
              multiline
              className="min-h-40"
            />
          )}
        </EditSheet>
      )}
    </>
  );
}
