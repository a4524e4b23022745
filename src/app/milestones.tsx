import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/row';
import { Screen } from '@/components/ui/screen';
import { Pending } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { useMilestones } from '@/context/habit';
import { Award, Lock } from '@/lib/icons';
import { MILESTONES } from '@/rules/milestones';
import { countOf, formatDate } from '@/utils/format';

export function MilestonesScreen(): ReactNode {
  const progress = useMilestones();
  const { data } = progress;
  return (
    <Screen title="Milestones">
      {data ? (
        <View className="gap-3">
          <Text kind="hero">{countOf(data.takesSaved, 'take')}</Text>
          <Text className="-mt-2 text-muted">saved since you began</Text>
          {MILESTONES.map(({ code, title, goal }) => {
            const earnedAt = data.earned[code];
            return (
              <Card key={code} className="py-3">
                <Row title={title} detail={earnedAt ? `Earned ${formatDate(earnedAt)}` : `Locked · ${goal}`}>
                  <Icon of={earnedAt ? Award : Lock} color={earnedAt ? 'foreground' : 'faint'} size={24} />
                </Row>
              </Card>
            );
          })}
        </View>
      ) : (
        <Pending query={progress} />
      )}
    </Screen>
  );
}
