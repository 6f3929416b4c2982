import { formatPhoneNumber, type ServiceRequest } from '@kezek/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOpenContact } from '../../common/useOpenContact';
import { Card } from '../../components/Card';
import { MailIcon, PhoneIcon, ProfileIcon } from '../../components/icons';
import { ListRow } from '../../components/ListRow';

export function RequestContactCard({ request }: { request: ServiceRequest }): ReactNode {
  const { t } = useTranslation();
  const { callPhoneNumber, writeEmail } = useOpenContact();
  const { contactName, contactPhone, contactEmail } = request;
  if (!contactName && !contactPhone && !contactEmail) return null;

  return (
    <Card variant="row">
      {contactName !== null && <ListRow icon={ProfileIcon} title={contactName} subtitle={t('requests.contact')} />}
      {contactPhone !== null && (
        <ListRow
          icon={PhoneIcon}
          tone="success"
          title={formatPhoneNumber(contactPhone)}
          hasChevron
          onPress={() => callPhoneNumber(contactPhone)}
        />
      )}
      {contactEmail !== null && (
        <ListRow icon={MailIcon} tone="info" title={contactEmail} hasChevron onPress={() => writeEmail(contactEmail)} />
      )}
    </Card>
  );
}
