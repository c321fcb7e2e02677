import { type ReactNode, useRef } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/client';
import { FallbackScreen } from '@/components/data/FallbackScreen';
import { FormInput } from '@/components/forms/FormInput';
import { FormScreen } from '@/components/forms/FormScreen';
import { useDialogs } from '@/components/overlays/useDialogs';
import { ActionButton } from '@/components/ui/ActionButton';
import { Banner } from '@/components/ui/Banner';
import { CircleButton } from '@/components/ui/CircleButton';
import { Typography } from '@/components/ui/Typography';
import type { ScreenProps } from '@/routes';
import { useOutbox, useRefusedInput } from '@/sync/useOutbox';
import { useServerQuery } from '@/sync/useServerQuery';

import { documentTemplatesQuery } from '../queries';
import { MAX_BODY_LENGTH } from '../templates';
import { saveWordingWrite } from '../writes';

type WordingFormProps = { wording: Schemas['DocumentTemplate']; refusedItemId?: string };

function WordingForm({ wording, refusedItemId }: WordingFormProps): ReactNode {
  const { t } = useTranslation(['documents', 'common']);
  const outbox = useOutbox();
  const { askConfirmation, selectOption } = useDialogs();
  const { template } = wording;
  const refusedText = useRefusedInput(saveWordingWrite, refusedItemId)?.text;
  // The field is not named as in the API, so a refusal shows beside the button and not below the long text.
  const form = useForm({ defaultValues: { wording: refusedText ?? wording.text } });
  const text = useWatch({ control: form.control, name: 'wording' });
  const selection = useRef({ start: 0, end: 0 });

  async function insertPlaceholder(): Promise<void> {
    const options = wording.placeholders.map((token) => ({ value: token, label: token }));
    const token = await selectOption({ title: t('wording.insertField'), options });
    if (token) {
      const { start, end } = selection.current;
      form.setValue('wording', text.slice(0, start) + token + text.slice(end), { shouldDirty: true });
      selection.current = { start: start + token.length, end: start + token.length };
    }
  }

  async function restoreStandardText(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t('wording.restoreTitle'),
      message: t('wording.restoreMessage'),
      confirmLabel: t('wording.restoreConfirm'),
    });
    if (isConfirmed) {
      form.setValue('wording', wording.standard_text, { shouldDirty: true, shouldValidate: true });
    }
  }

  return (
    <FormScreen
      form={form}
      title={t('wording.title')}
      submitLabel={t('wording.submit')}
      successMessage={t('wording.saved')}
      onSubmit={() => outbox.submitWrite(saveWordingWrite, { template, text }, refusedItemId)}
      headerButtons={<CircleButton icon="add" label={t('wording.insertField')} onPress={insertPlaceholder} />}
    >
      <Typography color="textSecondary">{t('wording.introduction')}</Typography>
      <Banner tone="info" icon="information-circle-outline" message={t(`templates.${template}.rule`)} />
      <FormInput
        control={form.control}
        name="wording"
        kind="multiline"
        label={t(`templates.${template}.name`)}
        maxLength={MAX_BODY_LENGTH}
        inputProps={{
          onSelectionChange: ({ nativeEvent }) => {
            selection.current = nativeEvent.selection;
          },
        }}
      />
      {text !== wording.standard_text && (
        <ActionButton variant="link" label={t('wording.restore')} onPress={restoreStandardText} />
      )}
    </FormScreen>
  );
}

export function EditDocumentTemplateScreen({ route }: ScreenProps<'EditDocumentTemplate'>): ReactNode {
  const query = useServerQuery(documentTemplatesQuery);
  const wording = query.data?.find(({ template }) => template === route.params.template);
  if (!wording) {
    return <FallbackScreen query={query} />;
  }
  return <WordingForm wording={wording} refusedItemId={route.params.refusedItemId} />;
}
