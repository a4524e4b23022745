import { type ReactNode, useState } from 'react';
import { EditSheet } from '@/components/takes/EditSheet';
import { Button } from '@/components/ui/button';
import { Field } from '@/components/ui/field';
import { useArchive } from '@/context/takes';
import type { Song } from '@/db/songs';
import { Lyrics } from '@/lib/icons';
import { lyricsProblem } from '@/rules/validation';

/** Opens a song's lyrics for editing. */
export function LyricsButton({ song: { id, lyrics } }: { song: Song }): ReactNode {
  const archive = useArchive();
  const [editing, setEditing] = useState(false);
  return (
    <>
      <Button
        variant="secondary"
        icon={Lyrics}
        label={lyrics ? 'Lyrics' : 'Add lyrics'}
        className="min-h-11 rounded-full"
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
