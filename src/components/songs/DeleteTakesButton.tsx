import { type ReactNode, useState } from 'react';
import { Button } from '@/components/ui/button';
import { Confirmation } from '@/components/ui/confirmation';
import { useAction } from '@/context/action';
import { useNotices } from '@/context/notices';
import { useArchive } from '@/context/takes';
import type { Take } from '@/db/takes';
import { countOf, formatBytes } from '@/utils/format';

function starsAmong(takes: Take[]): string {
  const stars = takes.filter(({ starred }) => starred).length;
  if (stars === 0) return '';
  return takes.length === 1 ? 'It is starred. ' : `${stars} of them ${stars === 1 ? 'is' : 'are'} starred. `;
}

/** Deletes the selected takes, after a question that says what would be lost and gained. */
export function DeleteTakesButton({ takes }: { takes: Take[] }): ReactNode {
  const archive = useArchive();
  const notices = useNotices();
  const [bytes, setBytes] = useState<number | null>(null);
  const ask = useAction(() => archive.bytesOf(takes).then(setBytes));
  const count = countOf(takes.length, 'take');

  async function remove(): Promise<void> {
    await archive.deleteTakes(takes.map(({ id }) => id));
    notices.say(`${count} deleted`);
  }

  return (
    <>
      <Button variant="danger" label={`Delete ${count}`} className="grow" onPress={ask.run} />
      {bytes !== null && (
        <Confirmation
          title={`Delete ${count}?`}
          text={`${starsAmong(takes)}This frees ${formatBytes(bytes)}, and can’t be undone.`}
          choices={[{ label: 'Delete', act: remove }]}
          onCancel={() => setBytes(null)}
        />
      )}
    </>
  );
}
