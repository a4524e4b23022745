import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Tag } from '@/components/ui/choices';
import { Pending } from '@/components/ui/states';
import { Heading, Text } from '@/components/ui/text';
import { FEEDBACK_STATUSES } from '@/constants/vocabulary';
import { useAction } from '@/context/action';
import { useFeedbackItems, useOutbox } from '@/context/feedback';
import { formatDate } from '@/utils/format';

export function SentFeedback(): ReactNode {
  const outbox = useOutbox();
  const items = useFeedbackItems();
  const again = useAction(outbox.sendAgain);
  if (!items.data) return <Pending query={items} />;
  if (items.data.length === 0) return null;
  return (
    <View className="gap-3">
      <Heading>Your messages</Heading>
      {items.data.map(({ id, message, createdAt, status }) => (
        <Card key={id}>
          <View className="flex-row items-center justify-between">
            <Text kind="caption">{formatDate(createdAt)}</Text>
            <Tag label={FEEDBACK_STATUSES[status]} />
          </View>
          <Text numberOfLines={4}>{message}</Text>
          {status === 'failed' && (
            <Button variant="outline" label="Send again" onPress={() => again.run(id)} />
          )}
        </Card>
      ))}
    </View>
  );
}
