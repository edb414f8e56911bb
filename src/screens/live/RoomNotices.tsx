import type { ReactNode } from 'react';
import { Notice } from '../../components/Notice';
import type { LiveView } from '../../rules/live/view';
import { LinkNotice } from './LinkNotice';

/** It goes in the footer, so that nothing moves under a finger when it comes or goes. */
export const RoomNotices = ({ view: { notice } }: { view: LiveView }): ReactNode => (
  <>
    <LinkNotice />
    {notice && <Notice kind="warning" message={notice} />}
  </>
);
