import type { VisitPass } from '@kezek/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PhotoStrip } from '../../common/photos/PhotoStrip';
import { useOpenContact } from '../../common/useOpenContact';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { DetailList } from '../../components/DetailList';
import { IconButton } from '../../components/IconButton';
import { PhoneIcon } from '../../components/icons';
import { layoutStyles } from '../../components/layoutStyles';
import { Text } from '../../components/Text';
import { useFormatters } from '../../data/useFormatters';
import { usePassFormatters } from './usePassFormatters';

const AVATAR_SIZE = 60;
const PHOTO_SIZE = 84;

export function VisitorCard({ pass }: { pass: VisitPass }): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { formatPeriod } = usePassFormatters();
  const { callPhoneNumber } = useOpenContact();
  const { visitorPhone } = pass;
  const lastEntry = pass.entries.at(-1);
  const details = [
    { label: t('passes.hostName'), value: pass.hostName },
    { label: t('passes.validity'), value: formatPeriod(pass.validFrom, pass.validTo) },
    { label: t('passes.lastVisit'), value: lastEntry?.out ? formatPeriod(lastEntry.in, lastEntry.out) : null },
    { label: t('passes.enteredAt'), value: lastEntry && pass.isInside ? formatDateTime(lastEntry.in) : null },
    { label: t(pass.status === 'refused' ? 'passes.refusedBy' : 'passes.approvedBy'), value: pass.decidedByName },
  ];

  return (
    <Card>
      <View style={layoutStyles.row}>
        {pass.photoId ? (
          <PhotoStrip photoIds={[pass.photoId]} size={PHOTO_SIZE} />
        ) : (
          <Avatar name={pass.visitorName} size={AVATAR_SIZE} />
        )}
        <View style={layoutStyles.fill}>
          <Text variant="headingLarge">{pass.visitorName}</Text>
          {pass.purpose !== null && (
            <Text variant="caption" tone="neutral">
              {pass.purpose}
            </Text>
          )}
        </View>
        {visitorPhone !== null && (
          <IconButton
            icon={PhoneIcon}
            variant="success"
            label={t('passes.callVisitor')}
            onPress={() => callPhoneNumber(visitorPhone)}
          />
        )}
      </View>
      <DetailList details={details} />
    </Card>
  );
}
