import './theme/global.css';
import './lib/device/shared-code';
import './lib/i18n/setup';
import './lib/device/background-messages';
import { registerRootComponent } from 'expo';
import Root from './app/root';

registerRootComponent(Root);
