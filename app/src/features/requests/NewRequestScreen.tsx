import { getCalendarDate, getTimeOfDay, HOUR_MS } from '@kezek/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DiscardGuard } from '../../common/forms/DiscardGuard';
import { FormTextField } from '../../common/forms/FormTextField';
import { useSchemaForm } from '../../common/forms/useSchemaForm';
import { PhotoField } from '../../common/photos/PhotoField';
import { useIsPickingPhotos } from '../../common/photos/usePhotoPicker';
import { QueryContent } from '../../common/QueryContent';
import { Screen } from '../../common/Screen';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ChipGroup } from '../../components/ChipGroup';
import { EmptyState } from '../../components/EmptyState';
import { Field } from '../../components/Field';
import { AddSquareIcon, CategoryIcon } from '../../components/icons';
import { SectionTitle } from '../../components/SectionTitle';
import { useOfflineReason } from '../../data/connectivity/ConnectivityProvider';
import { useSession } from '../../data/session/sessionContexts';
import { useNow } from '../../data/useNow';
import { showToast } from '../../services/showToast';
import { RequestDueCard } from './RequestDueCard';
import { RequestFieldInput, TEXT_INPUT_PROPS } from './RequestFieldInput';
import { createRequestFormSchema } from './requestFormSchema';
import { useRequestTypes } from './requestQueries';
import { useCreateRequest } from './useCreateRequest';

export function NewRequestScreen(): ReactNode {
  const { t } = useTranslation();
  const { business } = useSession();
  const offlineReason = useOfflineReason();
  const suggestedDueAt = useNow() + HOUR_MS;
  const types = useRequestTypes();
  const { createRequest, isPending, isSavedRef } = useCreateRequest();
  const isPickingPhotos = useIsPickingPhotos();
  const [typeId, setTypeId] = useState<string>();
  const [photoIds, setPhotoIds] = useState<string[]>([]);
  const type = types.data?.find(({ id }) => id === typeId) ?? types.data?.[0];

  const schema = createRequestFormSchema(type?.fields ?? [], business);
  const { control, handleSubmit, unregister, formState } = useSchemaForm(schema, {
    description: '',
    location: '',
    fields: {},
    contactName: '',
    contactPhone: '',
    contactEmail: '',
    hasDueTime: false,
    dueDate: getCalendarDate(suggestedDueAt, business.timezone),
    dueTime: getTimeOfDay(suggestedDueAt, business.timezone),
  });
  const formatOptionalLabel = (label: string): string => t('requests.optionalField', { label });

  // Types can share field keys, and a new input would start with the previous type's answer.
  function handleTypeChange(nextTypeId: string): void {
    if (nextTypeId !== type?.id) unregister('fields');
    setTypeId(nextTypeId);
  }

  // A choice or a date cannot take focus, so its error may be out of view.
  function handleInvalidSubmit(): void {
    showToast({ kind: 'error', message: t('errors.invalid_input') });
  }

  return (
    <Screen
      title={t('requests.newRequest')}
      footer={
        type && (
          <Button
            label={t('requests.create')}
            icon={AddSquareIcon}
            isLoading={isPending || isPickingPhotos}
            disabledReason={offlineReason}
            onPress={handleSubmit(
              (values) => createRequest({ ...values, typeId: type.id, photoIds }),
              handleInvalidSubmit,
            )}
          />
        )
      }
    >
      <QueryContent query={types}>
        {(requestTypes) =>
          type ? (
            <>
              <Card>
                <Field label={t('requests.type')}>
                  <ChipGroup
                    variant="field"
                    options={requestTypes.map(({ id, name }) => ({ value: id, label: name }))}
                    value={type.id}
                    onChange={handleTypeChange}
                  />
                </Field>
                <FormTextField control={control} name="description" label={t('requests.description')} multiline />
                <FormTextField control={control} name="location" label={formatOptionalLabel(t('requests.location'))} />
                {type.fields.map((field) => (
                  <RequestFieldInput key={`${type.id}/${field.key}`} control={control} field={field} />
                ))}
                <Field label={formatOptionalLabel(t('photos.label'))}>
                  <PhotoField photoIds={photoIds} onChange={setPhotoIds} isDisabled={isPending} />
                </Field>
              </Card>
              <RequestDueCard control={control} defaultDueMinutes={type.dueMinutes} />
              <SectionTitle>{formatOptionalLabel(t('requests.contact'))}</SectionTitle>
              <Card>
                <FormTextField
                  control={control}
                  name="contactName"
                  label={t('requests.contactName')}
                  autoCapitalize="words"
                />
                <FormTextField
                  control={control}
                  name="contactPhone"
                  label={t('requests.contactPhone')}
                  {...TEXT_INPUT_PROPS.phone}
                />
                <FormTextField
                  control={control}
                  name="contactEmail"
                  label={t('requests.contactEmail')}
                  {...TEXT_INPUT_PROPS.email}
                />
              </Card>
            </>
          ) : (
            <EmptyState icon={CategoryIcon} title={t('requests.noTypesTitle')} text={t('requests.noTypesText')} />
          )
        }
      </QueryContent>
      <DiscardGuard isDirty={formState.isDirty || photoIds.length > 0} isSavedRef={isSavedRef} />
    </Screen>
  );
}
