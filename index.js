// Hermes has no `crypto.getRandomValues`, which uuid needs, so this import stays first.
import './src/native/installCrypto';
import { registerApp } from './App';
import { apiBaseUrl, contactAddress } from './app.json';
import { version } from './package.json';
import { createDeviceServices } from './src/native/createDeviceServices';
import { createStore } from './src/store/createStore';
import { launchApp } from './src/store/persistence/storageThunks';

const services = createDeviceServices({ version, apiBaseUrl, contactAddress });
const store = createStore(services);
void store.dispatch(launchApp());
registerApp(store, services);
