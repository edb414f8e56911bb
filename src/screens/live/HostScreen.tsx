import type { ReactNode } from 'react';
import { useAppSelector } from '../../hooks/useStore';
import { hostRoom } from '../../stores/live';
import { selectStateCode } from '../../stores/settings';
import * as text from '../../text';
import { EntryLayout } from './EntryLayout';
import { StatePill } from './StatePill';
import { useEntryForm } from './useEntryForm';

export function HostScreen(): ReactNode {
  const form = useEntryForm();
  const stateCode = useAppSelector(selectStateCode);
  return (
    <EntryLayout
      title={text.live.hostTitle}
      action={text.live.create}
      form={form}
      onSubmit={() => form.submit(hostRoom(form.name))}
    >
      <StatePill code={stateCode} />
    </EntryLayout>
  );
}
