import { formatPhoneNumber, type Employee } from '@kezek/domain';
import type { TFunction } from 'i18next';
import { showSecret } from '../../components/dialogs';

export function showPin(t: TFunction, { name, phone }: Pick<Employee, 'name' | 'phone'>, pin: string): void {
  showSecret({
    title: t('employees.pinTitle', { name }),
    text: t('employees.pinText', { phone: formatPhoneNumber(phone) }),
    secret: pin,
  });
}
