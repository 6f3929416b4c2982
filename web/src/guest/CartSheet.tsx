import './CartSheet.css';
import type { GuestMenu } from '@kezek/domain';
import { ArrowDown2 } from 'iconsax-reactjs';
import { useEffect, useRef, type ReactNode, type SyntheticEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { calculateCartTotal, type CartLine } from './cart';
import { DishRow, type QuantityChangeHandler } from './DishRow';
import { formatGuestError } from './i18n/formatGuestError';
import { Price } from './Price';
import { useOrderSubmission } from './useOrderSubmission';
import type { VisitState } from './useVisit';

interface CartSheetProps {
  visitState: VisitState;
  lines: CartLine[];
  limits: GuestMenu['limits'];
  onQuantityChange: QuantityChangeHandler;
}

/** The docked cart button, and the bottom sheet that it opens. */
export function CartSheet({ visitState, lines, limits, onQuantityChange }: CartSheetProps): ReactNode {
  const { t } = useTranslation('guest');
  const [visit, setVisit] = visitState;
  const submission = useOrderSubmission(visitState);
  const dialogRef = useRef<HTMLDialogElement>(null);
  const isLocked = visit.idempotencyKey !== null;
  const isBlocked = !isLocked && lines.some((line) => line.dish.isSoldOut);
  const total = <Price minorUnits={calculateCartTotal(lines)} />;

  // After a reload, an order with an unknown outcome is the first thing to settle.
  useEffect(() => {
    if (isLocked && !dialogRef.current?.open) dialogRef.current?.showModal();
  }, [isLocked]);

  function describeProblem(): string | null {
    if (isLocked) return submission.isPending ? null : t('cart.unsettled');
    if (isBlocked) return t('cart.removeSoldOut');
    return submission.error && formatGuestError(t, submission.error);
  }

  function handleSubmit(event: SyntheticEvent): void {
    event.preventDefault();
    submission.mutate();
  }

  function handleBackdropClick(event: SyntheticEvent<HTMLDialogElement>): void {
    if (event.target === event.currentTarget) event.currentTarget.close();
  }

  const problem = describeProblem();
  return (
    <>
      <button className="main-button cart-button" onClick={() => dialogRef.current?.showModal()}>
        <span className="cart-count">{lines.reduce((count, line) => count + line.qty, 0)}</span>
        <span className="grow">{t('cart.title')}</span>
        {total}
      </button>
      <dialog ref={dialogRef} aria-label={t('cart.title')} onClick={handleBackdropClick}>
        <form className="stack" onSubmit={handleSubmit}>
          <div className="row">
            <h2 className="grow">{t('cart.title')}</h2>
            <button
              type="button"
              className="icon-container"
              data-tone="neutral"
              aria-label={t('cart.close')}
              onClick={() => dialogRef.current?.close()}
            >
              <ArrowDown2 size={20} />
            </button>
          </div>
          <fieldset className="stack" disabled={isLocked}>
            <ul className="dish-list">
              {lines.map(({ dish, qty }) => (
                <DishRow
                  key={dish.id}
                  dish={dish}
                  qty={qty}
                  maxQty={limits.maxQty}
                  onQuantityChange={onQuantityChange}
                />
              ))}
            </ul>
            <label className="text-field">
              {t('cart.allergy')}
              <textarea
                rows={1}
                placeholder={t('cart.allergyPlaceholder')}
                maxLength={limits.maxAllergyLength}
                value={visit.guestAllergy}
                onChange={(event) => setVisit({ ...visit, guestAllergy: event.target.value })}
              />
            </label>
            <label className="text-field">
              {t('cart.comment')}
              <textarea
                rows={2}
                placeholder={t('cart.commentPlaceholder')}
                maxLength={limits.maxCommentLength}
                value={visit.comment}
                onChange={(event) => setVisit({ ...visit, comment: event.target.value })}
              />
            </label>
          </fieldset>
          <div className="stack sheet-footer">
            {problem ? (
              <p className="notice" data-tone={isLocked ? 'warning' : 'danger'} role="alert">
                {problem}
              </p>
            ) : (
              <p className="caption">{t('cart.hint')}</p>
            )}
            <button
              className="main-button"
              aria-busy={submission.isPending}
              disabled={isBlocked || submission.isPending}
            >
              <span className="grow">{t(isLocked && !submission.isPending ? 'retry' : 'cart.send')}</span>
              {total}
            </button>
          </div>
        </form>
      </dialog>
    </>
  );
}
