import { walkInPassSchema, type CommandError, type ParsedInput } from '@kezek/domain';
import { useNavigation } from '@react-navigation/native';
import { useRef, useState, type ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DiscardGuard } from '../../common/forms/DiscardGuard';
import { FormTextField } from '../../common/forms/FormTextField';
import { useSchemaForm } from '../../common/forms/useSchemaForm';
import { PhotoField } from '../../common/photos/PhotoField';
import { useIsPickingPhotos } from '../../common/photos/usePhotoPicker';
import { usePhotoUploader } from '../../common/photos/usePhotoUploader';
import { Screen, ScrollContent } from '../../common/Screen';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ChipGroup } from '../../components/ChipGroup';
import { Field } from '../../components/Field';
import { LoginIcon } from '../../components/icons';
import { SectionTitle } from '../../components/SectionTitle';
import { toCommandError } from '../../data/commands/toCommandError';
import { useCommand } from '../../data/commands/useCommand';
import { useOfflineReason } from '../../data/connectivity/ConnectivityProvider';
import { formatError } from '../../i18n/formatError';
import { showToast } from '../../services/showToast';

const VALID_HOUR_OPTIONS = [1, 2, 4, 8, 24];
const DEFAULT_VALUES = { visitorName: '', visitorPhone: '', hostName: '', purpose: '', validHours: 2 };

export function WalkInPassScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const offlineReason = useOfflineReason();
  const createPass = useCommand('createWalkInPass');
  const { uploadPhotos, deleteLocalPhotos } = usePhotoUploader();
  const { control, handleSubmit, setError, formState } = useSchemaForm(walkInPassSchema, DEFAULT_VALUES);
  const [photoIds, setPhotoIds] = useState<string[]>([]);
  const isPickingPhotos = useIsPickingPhotos();
  const isSavedRef = useRef(false);

  function handleSuccess(): void {
    isSavedRef.current = true;
    deleteLocalPhotos(photoIds);
    if (navigation.isFocused()) navigation.navigate('Passes', { tab: 'inside' }, { pop: true });
  }

  function handleError(error: CommandError): void {
    const message = formatError(t, error);
    if (error.code === 'invalid_phone') setError('visitorPhone', { message }, { shouldFocus: true });
    else showToast({ kind: 'error', message });
  }

  async function submitVisitor(visitor: ParsedInput<'createWalkInPass'>): Promise<void> {
    try {
      await uploadPhotos(photoIds);
      createPass.execute(
        { ...visitor, photoId: photoIds[0] ?? null },
        { onSuccess: handleSuccess, onError: handleError },
      );
    } catch (error) {
      handleError(toCommandError(error));
    }
  }

  return (
    <Screen
      title={t('passes.walkIn.title')}
      subtitle={t('passes.walkIn.subtitle')}
      footer={
        <Button
          label={t('passes.recordEntry')}
          icon={LoginIcon}
          isLoading={isPickingPhotos || formState.isSubmitting || createPass.isPending}
          disabledReason={offlineReason}
          onPress={() => handleSubmit(submitVisitor)()}
        />
      }
    >
      <ScrollContent>
        <Card>
          <FormTextField control={control} name="visitorName" label={t('passes.walkIn.name')} autoCapitalize="words" />
          <Controller
            control={control}
            name="validHours"
            render={({ field: { value, onChange } }) => (
              <Field label={t('passes.walkIn.validFor')}>
                <ChipGroup
                  variant="field"
                  options={VALID_HOUR_OPTIONS.map((hours) => ({
                    value: hours,
                    label: t('common.units.hours', { hours }),
                  }))}
                  value={value}
                  onChange={onChange}
                />
              </Field>
            )}
          />
        </Card>
        <SectionTitle>{t('passes.walkIn.optional')}</SectionTitle>
        <Card>
          <FormTextField control={control} name="hostName" label={t('passes.hostName')} autoCapitalize="words" />
          <FormTextField control={control} name="purpose" label={t('passes.walkIn.purpose')} />
          <FormTextField
            control={control}
            name="visitorPhone"
            label={t('passes.walkIn.phone')}
            keyboardType="phone-pad"
          />
          <Field label={t('passes.walkIn.photo')}>
            <PhotoField photoIds={photoIds} onChange={setPhotoIds} maxCount={1} />
          </Field>
        </Card>
      </ScrollContent>
      <DiscardGuard isDirty={formState.isDirty || photoIds.length > 0} isSavedRef={isSavedRef} />
    </Screen>
  );
}
