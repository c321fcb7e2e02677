import type { Schemas } from '@/api/client';
import type { ListOption } from '@/components/overlays/useDialogs';
import type { IconName } from '@/components/ui/Icon';
import { i18next } from '@/i18n';
import type { Tone } from '@/theme';

export type TemplateName = Schemas['Document']['template'];

export const MAX_BODY_LENGTH = 30_000;

export const TEMPLATE_ICONS: Record<TemplateName, { icon: IconName; tone: Tone }> = {
  contract: { icon: 'document-text-outline', tone: 'info' },
  declaration: { icon: 'calendar-outline', tone: 'success' },
  certificate: { icon: 'ribbon-outline', tone: 'warning' },
};

export const TEMPLATE_NAMES = Object.keys(TEMPLATE_ICONS) as TemplateName[];

export function listTemplateOptions(): ListOption<TemplateName>[] {
  return TEMPLATE_NAMES.map((template) => ({
    ...TEMPLATE_ICONS[template],
    value: template,
    label: i18next.t(`documents:templates.${template}.name`),
    description: i18next.t(`documents:templates.${template}.description`),
  }));
}
