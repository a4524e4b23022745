import { type ReactNode, useState } from 'react';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Confirmation } from '@/components/ui/confirmation';
import { ProblemText } from '@/components/ui/field';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { useNotices } from '@/context/notices';
import { useStack } from '@/context/routes';
import { useDeleteAll, useStorageUsed } from '@/context/storage';
import { Trash } from '@/lib/icons';
import { formatBytes } from '@/utils/format';

export function StorageCard(): ReactNode {
  const wipe = useDeleteAll();
  const notices = useNotices();
  const stack = useStack();
  const used = useStorageUsed();
  const [asking, setAsking] = useState(false);

  async function deleteAll(): Promise<void> {
    await wipe();
    notices.say('Everything was deleted');
    stack.reset({ routes: [{ name: 'Tabs' }] });
  }

  return (
    <Card>
      <Row title="Storage used" detail="Takes live only on this device.">
        <Text kind="label">{used.data === undefined ? '…' : formatBytes(used.data)}</Text>
      </Row>
      <ProblemText text={used.error?.message} />
      <Button variant="danger" icon={Trash} label="Delete all data" onPress={() => setAsking(true)} />
      {asking && (
        <Confirmation
          title="Delete all data?"
          text="Every take, song, analysis, streak, milestone and reminder will be gone for good, and so will any unsent feedback. Your subscription stays."
          choices={[{ label: 'Delete everything', act: deleteAll }]}
          onCancel={() => setAsking(false)}
        />
      )}
    </Card>
  );
}
