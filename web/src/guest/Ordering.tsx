import { useCallback, type ReactNode } from 'react';
import { refreshLines, setLineQuantity } from './cart';
import { CartSheet } from './CartSheet';
import type { QuantityChangeHandler } from './DishRow';
import { useGuestMenu } from './guestQueries';
import { Menu } from './Menu';
import { OrderCard } from './OrderCard';
import { QueryFallback } from './states';
import { useVisit } from './useVisit';

export function Ordering(): ReactNode {
  const menuQuery = useGuestMenu();
  const visitState = useVisit();
  const [visit, setVisit] = visitState;
  const handleQuantityChange = useCallback<QuantityChangeHandler>(
    (dish, qty) => setVisit((current) => ({ ...current, lines: setLineQuantity(current.lines, dish, qty) })),
    [setVisit],
  );

  const menu = menuQuery.data;
  if (!menu) return <QueryFallback query={menuQuery} />;

  const lines = refreshLines(visit.lines, menu);
  return (
    <>
      {visit.orderTokens.map((orderToken) => (
        <OrderCard key={orderToken} orderToken={orderToken} />
      ))}
      <Menu
        menu={menu}
        lines={lines}
        isLocked={visit.idempotencyKey !== null}
        onQuantityChange={handleQuantityChange}
      />
      {lines.length > 0 && (
        <CartSheet visitState={visitState} lines={lines} limits={menu.limits} onQuantityChange={handleQuantityChange} />
      )}
    </>
  );
}
