import { buildLocaleResources, getGuestPageUrl, selectLocale, type MessageCatalog } from '@kezek/domain';
import { expect, type Page } from '@playwright/test';
import { createInstance } from 'i18next';
import { getHttpBaseUrl } from '../../dev/emulatorConfig';
import { adminCatalog } from '../../web/src/admin/i18n/adminCatalog';
import { test as phoneTest } from './PreviewPhone';

const DESKTOP_VIEWPORT = { width: 1366, height: 820 };

export function createTranslator(catalog: MessageCatalog, languageTag = 'en') {
  const locale = selectLocale([languageTag]);
  const i18n = createInstance();

  void i18n.init({ lng: locale, resources: { [locale]: { translation: buildLocaleResources(catalog, locale) } } });
  return i18n.t;
}

/** `guestPath` is from `TestBusiness.createGuestPath`. */
export async function openGuestPage(page: Page, guestPath: string) {
  const [businessId, guestToken] = guestPath.split('/').slice(-2);
  await page.goto(getGuestPageUrl(getHttpBaseUrl(), businessId, guestToken));
}

/** Drives the admin console, as the Functions emulator serves it. Its methods take translation keys. */
export class ConsolePage {
  readonly page: Page;
  readonly t;

  constructor(page: Page, languageTag?: string) {
    this.page = page;
    this.t = createTranslator(adminCatalog, languageTag);
  }

  get dialog() {
    return this.page.getByRole('dialog');
  }

  async open() {
    await this.page.setViewportSize(DESKTOP_VIEWPORT);
    await this.page.goto(`${getHttpBaseUrl()}/admin`);
  }

  async signIn({ phone, pin }: { phone: string; pin: string }) {
    await this.open();
    await this.fillFields({ 'auth.phone': phone, 'auth.pin': pin });
    await this.pressButton('auth.signIn');
  }

  async openPage(titleKey: string) {
    const name = this.t(titleKey);
    await this.page.getByRole('navigation').getByRole('link', { name, exact: true }).click();
    await this.page.getByRole('heading', { level: 1, name }).waitFor();
  }

  getSection(titleKey: string) {
    return this.page.getByRole('region', { name: this.t(titleKey), exact: true });
  }

  getRow(text: string) {
    return this.page.getByRole('row').filter({ has: this.page.getByText(text, { exact: true }) });
  }

  async pressButton(labelKey: string, scope = this.page.locator('body')) {
    await scope.getByRole('button', { name: this.t(labelKey), exact: true }).click();
  }

  async chooseAction(labelKey: string, scope) {
    await this.pressButton('common.moreActions', scope);
    await this.page.getByRole('menuitem', { name: this.t(labelKey), exact: true }).click();
  }

  async toggleChip(labelKey: string) {
    await this.dialog.getByText(this.t(labelKey), { exact: true }).click();
  }

  async selectOption(labelKey: string, optionName: string) {
    await this.dialog.getByRole('textbox', { name: this.t(labelKey), exact: true }).click();
    await this.page.getByRole('option', { name: optionName }).click();
  }

  async fillFields(valuesByLabelKey: Record<string, string>) {
    for (const [labelKey, value] of Object.entries(valuesByLabelKey)) {
      await this.page.getByLabel(this.t(labelKey), { exact: true }).fill(value);
    }
  }

  async saveForm(valuesByLabelKey = {}) {
    await this.fillFields(valuesByLabelKey);
    await this.pressButton('common.save');
    await expect(this.dialog.locator('form')).toHaveCount(0);
  }

  async addRecord(sectionTitleKey: string, name: string) {
    await this.pressButton('records.add', this.getSection(sectionTitleKey));
    await this.saveForm({ 'records.name': name });
  }

  /** Returns the PIN or key that the dialog shows, and closes the dialog. */
  async readSecret() {
    const secret = await this.dialog.getByRole('status').innerText();
    await this.pressButton('common.done');
    await expect(this.dialog).toHaveCount(0);
    return secret;
  }
}

export const test = phoneTest.extend<{ adminConsole: ConsolePage }>({
  adminConsole: ({ phone, locale }, provideFixture) => provideFixture(new ConsolePage(phone.page, locale)),
});
