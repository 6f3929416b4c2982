import type { TestEmployee } from '../../dev/fixtures/TestEmployee';
import { launchApp } from './TestPhone';

/** Signs in on a new phone and opens a table through the Tables grid. */
export async function openTable(employee: TestEmployee, label: string) {
  const phone = await launchApp(employee);
  await phone.pressControl('Orders');
  await phone.pressControl(new RegExp(`^Table ${label},`));
  return phone;
}

export async function openOrderEditor(employee: TestEmployee, label: string) {
  const phone = await openTable(employee, label);
  await phone.pressControl('New order');
  return phone;
}
