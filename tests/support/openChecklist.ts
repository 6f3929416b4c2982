import type { TestPhone } from './TestPhone';

/** Opens the fixture's checklist from Home. */
export async function openChecklist(phone: TestPhone) {
  await phone.pressControl('Checklists');
  await phone.pressControl(/^Closing the hall/);
}
