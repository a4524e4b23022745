import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { Row } from '@/components/ui/row';
import { Switch } from '@/components/ui/switch';
import type { Comparison } from '@/services/compare/comparison';

const LABEL = 'Swap to the same note';

export function ByNoteSwitch({ comparison }: { comparison: Comparison }): ReactNode {
  const byNote = useStore(comparison.state, (state) => state.byNote);
  return (
    <Row
      title={LABEL}
      detail="When off, Swap goes to the same fraction of the take, and Sync start to the same time."
    >
      <Switch label={LABEL} on={byNote} onChange={(on) => comparison.set({ byNote: on })} />
    </Row>
  );
}
