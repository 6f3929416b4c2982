import { catalog } from '@kezek/app/src/i18n/catalog';
import { buildLocaleResources, selectLocale } from '@kezek/domain';
import { expect, test as baseTest, type Page } from '@playwright/test';
import { createInstance, type TFunction } from 'i18next';

const CONTROL_ROLES = ['button', 'link', 'tab', 'radio', 'switch', 'checkbox'] as const;
const ANIMATION_SETTLE_MS = 600;

/** Drives the preview in a browser page. Script the device with `page.evaluate(() => window.fakes…)`. */
export class PreviewPhone {
  readonly page: Page;
  /** Translates into the page's language, so that one script works in all four. */
  readonly t: TFunction;

  constructor(page: Page, languageTag = 'en') {
    const locale = selectLocale([languageTag]);
    const resources = { [locale]: { translation: buildLocaleResources(catalog, locale) } };
    const i18n = createInstance({ lng: locale, resources, initAsync: false, interpolation: { escapeValue: false } });

    void i18n.init();
    this.page = page;
    this.t = i18n.t;
  }

  async submitSignIn({ phone, pin }: { phone: string; pin: string }) {
    if (this.page.url() === 'about:blank') await this.page.goto('/');
    await this.fillField(this.t('auth.phone'), phone);
    await this.fillField(this.t('auth.pin'), pin);
    await this.pressControl(this.t('auth.signIn'));
  }

  /** Alert banners come at times that a script does not control and cover the header, so they are hidden by default. */
  async signIn(employee: { phone: string; pin: string }, { hasAlertBanners = false } = {}) {
    await this.submitSignIn(employee);
    if (!hasAlertBanners) await this.page.addStyleTag({ content: '[data-testid=alert-banner] { display: none; }' });
    await expect(this.page.getByText(this.t('auth.help'))).toBeHidden();
  }

  /** Finds a control whose accessible name is, or begins with, `name`. Of several, returns the last. */
  getControl(name: string | RegExp) {
    const pattern =
      typeof name === 'string'
        ? new RegExp(`^${name.replace(/[.*+?^${}()|[\]\\/]/g, '\\$&').replace(/\s/g, '\\s')}($|[\\s,:])`)
        : name;
    return CONTROL_ROLES.map((role) => this.page.getByRole(role, { name: pattern }))
      .reduce((first, second) => first.or(second))
      .last();
  }

  async pressControl(name: string | RegExp) {
    await this.getControl(name).click();
  }

  async fillField(label: string, text: string) {
    await this.page.getByLabel(label, { exact: true }).filter({ visible: true }).last().fill(text);
  }

  async waitForText(text: string | RegExp) {
    await expect(this.page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  }

  async disconnect() {
    await this.page.context().setOffline(true);
    await this.waitForText(this.t('errors.no_connection'));
  }

  /** Writes `screenshots/<name>.<project>.png`, once loading and animation have ended. */
  async captureScreen(name: string, { isLoading = false } = {}) {
    if (!isLoading)
      await expect(this.page.getByRole('progressbar', { name: this.t('common.loading'), exact: true })).toHaveCount(0);
    await this.page.waitForTimeout(ANIMATION_SETTLE_MS);
    await this.page.screenshot({
      path: `screenshots/${name}.${baseTest.info().project.name}.png`,
      style: '* { outline: none !important; } textarea { field-sizing: content; }',
    });
  }
}

export const test = baseTest.extend<{ phone: PreviewPhone }>({
  phone: async ({ page, locale }, provideFixture) => {
    const pageErrors: Error[] = [];
    page.on('pageerror', (error) => pageErrors.push(error));

    await provideFixture(new PreviewPhone(page, locale));
    expect(pageErrors).toEqual([]);
  },
});
