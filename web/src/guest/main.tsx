import './guest.css';
import { createI18n } from '../common/i18n';
import { renderPage } from '../common/renderPage';
import { GuestApp } from './GuestApp';
import { guestCatalog } from './i18n/guestCatalog';

renderPage(createI18n('guest', guestCatalog), <GuestApp />);
