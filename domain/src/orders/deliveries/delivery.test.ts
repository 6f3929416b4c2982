import { sortDeliveries, sumCollectedCash } from './delivery';

test("sorts own deliveries before unclaimed ones and colleagues', each oldest first", () => {
  const deliveries = [
    { id: 'colleague', courierId: 'nurlan', createdAt: 1 },
    { id: 'newer', courierId: null, createdAt: 3 },
    { id: 'older', courierId: null, createdAt: 2 },
    { id: 'own', courierId: 'daniyar', createdAt: 4 },
  ];

  expect(sortDeliveries(deliveries, 'daniyar').map(({ id }) => id)).toEqual(['own', 'older', 'newer', 'colleague']);
});

test('counts neither a card payment nor an unpaid delivery as collected cash', () => {
  const deliveries = [
    { method: 'cash', total: 100 },
    { method: 'cash', total: 200 },
    { method: 'card', total: 400 },
    { method: null, total: 800 },
  ];

  expect(sumCollectedCash(deliveries)).toBe(300);
});
