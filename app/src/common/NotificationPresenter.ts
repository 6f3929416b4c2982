import type { NotificationParams, NotificationType, StaffNotification } from '@kezek/domain';
import type { NavigationProp } from '@react-navigation/native';
import type { ParseKeys, TFunction } from 'i18next';
import type { Icon } from '../components/icons';
import type { Formatters } from '../data/useFormatters';
import type { Tone } from '../theme/palettes';

export type Navigator = Pick<NavigationProp<ReactNavigation.RootParamList>, 'navigate'>;

/** How one type of notification reads in the reader's language, and where it leads. */
export interface NotificationPresenter<Type extends NotificationType = NotificationType> {
  icon: Icon;
  tone: Tone;
  /** The type's name in the Alerts filter. */
  labelKey: ParseKeys;
  formatText(params: NotificationParams[Type], t: TFunction, formatters: Formatters): { title: string; body: string };
  openRecord(navigator: Navigator, notification: StaffNotification<Type>): void;
}

/** One presenter for each type in a module's `…NotificationParams`. */
export type NotificationPresenters<Params> = { [Type in keyof Params & NotificationType]: NotificationPresenter<Type> };
