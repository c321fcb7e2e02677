import { useTranslation } from 'react-i18next';

import type { Option } from '@/components/ui/SegmentedControl';

import type { Entry } from './queries';

const METHODS = ['pix', 'card', 'cash', 'transfer'] as const;

export function useMethodOptions(): Option<Entry['method']>[] {
  const { t } = useTranslation('finances');
  return METHODS.map((method) => ({ value: method, label: t(`methods.${method}`) }));
}
