import { useTranslation } from 'react-i18next';
import { useServices } from '../services/Services';
import { showToast } from '../services/showToast';

interface ContactActions {
  callPhoneNumber: (e164Number: string) => void;
  writeEmail: (address: string) => void;
}

export function useOpenContact(): ContactActions {
  const { t } = useTranslation();
  const { device } = useServices();

  function openUrl(url: string): void {
    device.openUrl(url).catch(() => showToast({ kind: 'error', message: t('common.linkFailed') }));
  }

  return {
    callPhoneNumber: (e164Number) => openUrl(`tel:${e164Number}`),
    // Encoded, so that an address cannot add a subject or other recipients.
    writeEmail: (address) => openUrl(`mailto:${encodeURIComponent(address).replace('%40', '@')}`),
  };
}
