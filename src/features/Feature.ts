import type { ComponentType } from 'react';

import type { ScreenProps, StackRoutes } from '@/routes';
import type { WriteDefinition } from '@/sync/definitions';

type ScreenDefinition<Name extends keyof StackRoutes> = {
  component: ComponentType<ScreenProps<Name>>;
  /** A form slides in from the bottom. */
  isForm?: boolean;
};

/** What a feature adds to the signed-in stack and to the outbox. */
export type Feature<Routes> = {
  screens: { [Name in keyof Routes & keyof StackRoutes]: ScreenDefinition<Name> };
  writes: WriteDefinition[];
};
