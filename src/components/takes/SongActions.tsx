import { type ReactNode, useState } from 'react';
import { IconButton } from '@/components/ui/button';
import { Confirmation } from '@/components/ui/confirmation';
import { Field } from '@/components/ui/field';
import { useNotices } from '@/context/notices';
import { useStack } from '@/context/routes';
import { useArchive } from '@/context/takes';
import type { Song } from '@/db/songs';
import { Pencil, Trash } from '@/lib/icons';
import { titleProblem } from '@/rules/validation';
import { EditSheet } from './EditSheet';

/** Rename and Delete, for a song's header. */
export function SongActions({ song }: { song: Song }): ReactNode {
  const archive = useArchive();
  const notices = useNotices();
  const stack = useStack();
  const [open, setOpen] = useState<'rename' | 'delete'>();
  const close = (): void => setOpen(undefined);

  async function remove(itsTakes: 'delete' | 'keep'): Promise<void> {
    await archive.deleteSong(song.id, itsTakes);
    notices.say('Song deleted');
    stack.goBack();
  }

  return (
    <>
      <IconButton label="Rename" icon={Pencil} onPress={() => setOpen('rename')} />
      <IconButton label="Delete" icon={Trash} onPress={() => setOpen('delete')} />
      {open === 'rename' && (
        <EditSheet<Song> title="Rename song" values={song} save={archive.renameSong} onClose={close}>
          {(control) => (
            <Field control={control} name="title" label="Title" rule={titleProblem} autoCapitalize="words" />
          )}
        </EditSheet>
      )}
      {open === 'delete' && (
        <Confirmation
          title="Delete this song?"
          text="Its takes can stay in your archive, or be deleted with it for good."
          choices={[
            { label: 'Move takes to Unlabeled', safe: true, act: () => remove('keep') },
            { label: 'Delete takes too', act: () => remove('delete') },
          ]}
          onCancel={close}
        />
      )}
    </>
  );
}
