import { type ReactNode, useState } from 'react';
import { EditSheet } from '@/components/takes/EditSheet';
import { IconButton } from '@/components/ui/button';
import { Confirmation, type Question } from '@/components/ui/confirmation';
import { Field } from '@/components/ui/field';
import { useGoBack } from '@/context/leaving';
import { useNotices } from '@/context/notices';
import { useArchive } from '@/context/takes';
import type { Song } from '@/db/songs';
import { Pencil, Trash } from '@/lib/icons';
import { titleProblem } from '@/rules/validation';
import { countOf } from '@/utils/format';

function deleteQuestion(
  { takeCount, lyrics }: Song,
  remove: (itsTakes: 'delete' | 'keep') => Promise<void>,
): Pick<Question, 'text' | 'choices'> {
  if (takeCount === 0)
    return {
      text: `It has no takes.${lyrics && ' Its lyrics will be gone for good.'}`,
      choices: [{ label: 'Delete', act: () => remove('keep') }],
    };
  return {
    text: `Its ${countOf(takeCount, 'take')} can stay in your archive, or be deleted with it for good.${lyrics && ' Its lyrics go either way.'}`,
    choices: [
      { label: 'Move takes to Unlabeled', safe: true, act: () => remove('keep') },
      { label: 'Delete takes too', act: () => remove('delete') },
    ],
  };
}

/** Rename and Delete, for a song's header. */
export function SongActions({ song }: { song: Song }): ReactNode {
  const archive = useArchive();
  const notices = useNotices();
  const goBack = useGoBack();
  const [open, setOpen] = useState<'rename' | 'delete'>();
  const close = (): void => setOpen(undefined);

  async function remove(itsTakes: 'delete' | 'keep'): Promise<void> {
    await archive.deleteSong(song.id, itsTakes);
    notices.say('Song deleted');
    goBack();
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
        <Confirmation title={`Delete “${song.title}”?`} {...deleteQuestion(song, remove)} onCancel={close} />
      )}
    </>
  );
}
