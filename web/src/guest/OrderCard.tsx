import type { Tone } from '@kezek/app/src/theme/palettes';
import type { OrderStatus } from '@kezek/domain';
import { TickCircle } from 'iconsax-reactjs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOrderProgress } from './guestQueries';
import { formatGuestError } from './i18n/formatGuestError';
import { Price } from './Price';

const PROGRESS_STEPS: OrderStatus[] = ['pending_confirm', 'sent', 'ready', 'served'];

const STATUS_TONES: Record<OrderStatus, Tone> = {
  pending_confirm: 'warning',
  sent: 'accent',
  ready: 'success',
  served: 'success',
  cancelled: 'danger',
};

export function OrderCard({ orderToken }: { orderToken: string }): ReactNode {
  const { t } = useTranslation('guest');
  const { data: order, error } = useOrderProgress(orderToken);
  const errorNotice = error && (
    <p className="notice" data-tone="warning">
      {formatGuestError(t, error)}
    </p>
  );

  if (!order) return errorNotice ?? <div className="skeleton" role="progressbar" aria-label={t('loading')} />;

  const title = t('order.title', { number: order.number });
  return (
    <article className="card stack" aria-label={title}>
      <div className="row">
        <h3 className="grow">{title}</h3>
        <span className="badge" data-tone={STATUS_TONES[order.status]} role="status">
          {t(`order.statuses.${order.status}`)}
        </span>
      </div>
      {order.status === 'cancelled' ? (
        <p className="secondary">{t('order.cancelledText')}</p>
      ) : (
        <>
          <div className="progress-steps">
            {PROGRESS_STEPS.map((step, index) => (
              <span key={step} data-reached={index <= PROGRESS_STEPS.indexOf(order.status)} />
            ))}
          </div>
          {order.items.map((item, index) => (
            <p key={index} className="row">
              <b>{item.qty}×</b>
              <span className="grow">{item.name}</span>
              {item.stage === 'served' && (
                <TickCircle
                  size={18}
                  variant="Bold"
                  color="var(--success)"
                  role="img"
                  aria-label={t('order.statuses.served')}
                />
              )}
            </p>
          ))}
          <p className="row order-total">
            <span className="grow secondary">{t(order.isPaid ? 'order.paid' : 'order.total')}</span>
            <Price minorUnits={order.total} />
          </p>
        </>
      )}
      {errorNotice}
    </article>
  );
}
