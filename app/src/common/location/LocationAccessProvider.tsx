import { createContext, use, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { LocationTickIcon, MapIcon, ShieldIcon } from '../../components/icons';
import { ListRow } from '../../components/ListRow';
import { useDevicePermission } from '../../data/useDevicePermission';
import { useServices } from '../../services/Services';

interface AccessRequest {
  onGranted?: () => void;
}

const LocationAccessContext = createContext<((request: AccessRequest) => void) | null>(null);

/** Owns the only path to the system's location prompt, so that the explainer always comes first. */
export function LocationAccessProvider({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const { requestPermission } = useDevicePermission('location', useServices().location);
  const [request, setRequest] = useState<AccessRequest | null>(null);

  async function handleConfirm(): Promise<void> {
    setRequest(null);
    if ((await requestPermission()) === 'granted') request?.onGranted?.();
  }

  return (
    <LocationAccessContext value={setRequest}>
      {children}
      {request && (
        <ConfirmSheet
          title={t('location.explainer.title')}
          confirmLabel={t('location.explainer.confirm')}
          cancelLabel={t('location.explainer.dismiss')}
          onConfirm={handleConfirm}
          onClose={() => setRequest(null)}
        >
          <ListRow
            icon={LocationTickIcon}
            title={t('location.explainer.marksTitle')}
            subtitle={t('location.explainer.marksText')}
          />
          <ListRow
            icon={MapIcon}
            tone="info"
            title={t('location.explainer.mapTitle')}
            subtitle={t('location.explainer.mapText')}
          />
          <ListRow
            icon={ShieldIcon}
            tone="success"
            title={t('location.explainer.privacyTitle')}
            subtitle={t('location.explainer.privacyText')}
          />
        </ConfirmSheet>
      )}
    </LocationAccessContext>
  );
}

/** Returns a function that shows the explainer, then the system prompt. */
export function useRequestLocationAccess(): (request: AccessRequest) => void {
  const requestAccess = use(LocationAccessContext);
  if (!requestAccess) throw new Error('useRequestLocationAccess was called outside LocationAccessProvider.');
  return requestAccess;
}
