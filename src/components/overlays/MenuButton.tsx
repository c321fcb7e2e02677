import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { type ListOption, useDialogs } from './useDialogs';
import { CircleButton } from '../ui/CircleButton';

type MenuItem = Omit<ListOption<never>, 'value'> & { onPress: () => void };

type MenuButtonProps = {
  title: string;
  /** A false entry is left out. */
  items: (MenuItem | false)[];
};

/** A header button that opens a sheet of further actions. */
export function MenuButton({ title, items }: MenuButtonProps): ReactNode {
  const { t } = useTranslation();
  const { selectOption } = useDialogs();

  async function openMenu(): Promise<void> {
    const options = items.filter((item) => item !== false).map((item) => ({ ...item, value: item }));
    (await selectOption({ title, options }))?.onPress();
  }

  return <CircleButton icon="ellipsis-horizontal" label={t('actions.more')} onPress={openMenu} />;
}
