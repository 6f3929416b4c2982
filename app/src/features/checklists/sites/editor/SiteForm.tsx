import type { Coordinates, SiteDetails } from '@kezek/domain';
import { useNavigation } from '@react-navigation/native';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { DiscardGuard } from '../../../../common/forms/DiscardGuard';
import { LocationProblemNotice } from '../../../../common/location/LocationProblemNotice';
import { useLivePosition } from '../../../../common/location/useLivePosition';
import { Screen, ScrollContent } from '../../../../common/Screen';
import { Button } from '../../../../components/Button';
import { Card } from '../../../../components/Card';
import { GpsIcon, TickCircleIcon } from '../../../../components/icons';
import { useCommand } from '../../../../data/commands/useCommand';
import { useOfflineReason } from '../../../../data/connectivity/ConnectivityProvider';
import { useServices } from '../../../../services/Services';
import { showToast } from '../../../../services/showToast';
import { MapButton } from '../map/MapButton';
import { MapPanel } from '../map/MapPanel';
import { MapScreen } from '../map/MapScreen';
import { createDraftPin } from '../map/sitePins';
import { useLocateAction } from '../map/useLocateAction';
import { RemoveRecordButton } from '../RemoveRecordButton';
import { SiteCenterRow } from './SiteCenterRow';
import { SiteFields } from './SiteFields';
import { useSiteForm, type SiteFormOptions } from './useSiteForm';

/** `siteId` is null for a new site. */
export function SiteForm({ siteId, ...options }: SiteFormOptions & { siteId: string | null }): ReactNode {
  const { t } = useTranslation();
  const { map } = useServices();
  const navigation = useNavigation();
  const offlineReason = useOfflineReason();
  const livePosition = useLivePosition();
  const saveSite = useCommand('saveSite');
  const isSavedRef = useRef(false);
  const { form, center, radiusM, bounds, setCenter, showCircle } = useSiteForm(options);
  const locateAction = useLocateAction(livePosition, setCenterAndFit);

  function setCenterAndFit(point: Coordinates): void {
    setCenter(point);
    showCircle(point, radiusM);
  }

  function closeForm(message: string, selectedSiteId?: string): void {
    isSavedRef.current = true;
    showToast({ kind: 'success', message });
    navigation.navigate('SiteMap', { siteId: selectedSiteId }, { pop: true });
  }

  function submitDetails(details: SiteDetails): void {
    saveSite.execute({ siteId, ...details }, { onSuccess: (site) => closeForm(t('sites.editor.saved'), site.siteId) });
  }

  function handleMapPress(point: Coordinates): void {
    if (Keyboard.isVisible()) Keyboard.dismiss();
    else if (center) setCenter(point);
    else setCenterAndFit(point);
  }

  const title = t(siteId ? 'sites.editor.editTitle' : 'sites.editor.newTitle');
  const locateProps = { ...locateAction, icon: GpsIcon, label: t('sites.editor.useOwnPosition') };
  const archiveButton = siteId && (
    <RemoveRecordButton
      label={t('sites.editor.archive')}
      title={t('sites.editor.archiveTitle', { name: options.initialDetails.name })}
      text={t('sites.editor.archiveText')}
      command="archiveSite"
      input={{ siteId }}
      onSuccess={() => closeForm(t('sites.editor.archived'))}
    />
  );
  const saveButton = (
    <Button
      label={t('common.save')}
      icon={TickCircleIcon}
      isLoading={saveSite.isPending}
      disabledReason={offlineReason ?? (center ? undefined : t('sites.editor.notPlaced'))}
      onPress={() => void form.handleSubmit(submitDetails)()}
    />
  );
  const fields = (
    <>
      <SiteFields control={form.control} onRadiusRelease={(value) => center && showCircle(center, value)} />
      <DiscardGuard isDirty={form.formState.isDirty} isSavedRef={isSavedRef} />
    </>
  );

  if (!map.isAvailable) {
    return (
      <Screen title={title} actions={archiveButton} footer={saveButton}>
        <ScrollContent>
          <Card>{fields}</Card>
          <Card>
            <SiteCenterRow center={center} position={livePosition.position} />
            <LocationProblemNotice livePosition={livePosition} />
            <Button {...locateProps} variant="secondary" />
          </Card>
        </ScrollContent>
      </Screen>
    );
  }
  return (
    <MapScreen
      title={title}
      subtitle={t(center ? 'sites.editor.moveHint' : 'sites.editor.placeHint')}
      actions={archiveButton}
      map={{
        bounds,
        pins: center ? [createDraftPin(t, center, radiusM)] : [],
        ownPosition: livePosition.position,
        onPress: handleMapPress,
        onPinDrag: setCenter,
      }}
      controls={<MapButton {...locateProps} tone="info" isLabelVisible />}
    >
      <MapPanel footer={saveButton}>{fields}</MapPanel>
    </MapScreen>
  );
}
