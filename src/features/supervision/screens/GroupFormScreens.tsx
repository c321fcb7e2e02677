import { randomUUID } from 'expo-crypto';
import { type ReactNode, useState } from 'react';
import { type Control, useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FallbackScreen } from '@/components/data/FallbackScreen';
import { FormInput } from '@/components/forms/FormInput';
import { ActionButton } from '@/components/ui/ActionButton';
import { Icon } from '@/components/ui/Icon';
import { SectionLabel } from '@/components/ui/RowGroup';
import { Touchable } from '@/components/ui/Touchable';
import type { ScreenProps } from '@/routes';
import { useOutbox } from '@/sync/useOutbox';
import { useRowById } from '@/sync/useRowById';
import { SIZE, SPACING } from '@/theme';

import { SupervisionEditor, type EditorProps } from '../components/SupervisionEditor';
import { MAX_MEMBER_COUNT, MAX_NAME_LENGTH } from '../limits';
import { groupByIdQuery } from '../queries';
import { createGroupWrite, type GroupFields, updateGroupWrite } from '../writes/groupWrites';

// `useFieldArray` needs objects as elements.
type GroupFormValues = { name: string; members: { name: string }[] };

function convertToFields({ name, members }: GroupFormValues): GroupFields {
  return { name, members: members.map((member) => member.name) };
}

function MemberFields({ control }: { control: Control<GroupFormValues> }): ReactNode {
  const { t } = useTranslation('supervision');
  const { fields, append, remove } = useFieldArray({ control, name: 'members' });
  return (
    <>
      <SectionLabel text={t('groups.members')} />
      {fields.map(({ id }, index) => (
        <FormInput
          key={id}
          control={control}
          name={`members.${index}.name`}
          kind="name"
          label={t('groups.member', { number: index + 1 })}
          maxLength={MAX_NAME_LENGTH}
          trailing={
            <Touchable
              aria-label={t('groups.removeMember', { number: index + 1 })}
              onPress={() => remove(index)}
              style={styles.removeButton}
            >
              <Icon name="close" color="textSecondary" />
            </Touchable>
          }
        />
      ))}
      {fields.length < MAX_MEMBER_COUNT && (
        <ActionButton
          variant="secondary"
          icon="person-add-outline"
          label={t('groups.addMember')}
          onPress={() => append({ name: '' })}
        />
      )}
    </>
  );
}

function GroupEditor(props: EditorProps<GroupFormValues>): ReactNode {
  const { t } = useTranslation('supervision');
  return (
    <SupervisionEditor {...props} subjectKind="groups" subjectName={t('groups.subtitle')}>
      {(control) => (
        <>
          <FormInput control={control} name="name" label={t('groups.name')} maxLength={MAX_NAME_LENGTH} />
          <MemberFields control={control} />
        </>
      )}
    </SupervisionEditor>
  );
}

export function NewGroupScreen({ navigation }: ScreenProps<'NewSupervisionGroup'>): ReactNode {
  const { t } = useTranslation('supervision');
  const outbox = useOutbox();
  const [id] = useState(() => randomUUID());
  return (
    <GroupEditor
      title={t('groups.newTitle')}
      draftName="new-group"
      savedValues={{ name: '', members: [] }}
      onSubmit={(values) => outbox.submitWrite(createGroupWrite, { id, ...convertToFields(values) })}
      onSubmitted={() => navigation.replace('SupervisionGroup', { groupId: id })}
    />
  );
}

export function EditGroupScreen({ route: { params } }: ScreenProps<'EditSupervisionGroup'>): ReactNode {
  const { t } = useTranslation('supervision');
  const outbox = useOutbox();
  const query = useRowById(groupByIdQuery, params.groupId);
  if (!query.data) {
    return <FallbackScreen query={query} />;
  }
  const { id, name, members } = query.data;
  return (
    <GroupEditor
      title={t('groups.editTitle')}
      draftName={`group/${id}`}
      storesOnlyChanges
      savedValues={{ name, members: members.map((memberName) => ({ name: memberName })) }}
      onSubmit={(values) => outbox.submitWrite(updateGroupWrite, { id, changes: convertToFields(values) })}
    />
  );
}

const styles = StyleSheet.create({
  removeButton: {
    alignItems: 'center',
    justifyContent: 'center',
    width: SIZE.touchTarget,
    height: SIZE.touchTarget,
    marginRight: -SPACING.md,
  },
});
