import type { ReactNode } from 'react';

import { IconAvatar } from '@/components/ui/Avatar';
import { Column, Row } from '@/components/ui/Stack';
import { Typography } from '@/components/ui/Typography';

import type { PatientLink } from '../queries';
import { useLinkDescription } from '../useLinkDescription';

/** A line for a card. A list row can build its own chip and subtitle from `useLinkDescription`. */
export function LinkStatus({ link }: { link: PatientLink }): ReactNode {
  const { label, icon, tone, detail } = useLinkDescription(link);
  return (
    <Row accessible aria-live="polite" gap="md">
      <IconAvatar icon={icon} tone={tone} />
      <Column isFlexible>
        <Typography variant="rowTitle">{label}</Typography>
        <Typography variant="secondary">{detail}</Typography>
      </Column>
    </Row>
  );
}
