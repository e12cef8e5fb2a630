// Hermes has no `crypto.getRandomValues`, which uuid needs, so this import stays first.
import '../../src/native/installCrypto';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { registerApp } from '../../App';
import { contactAddress } from '../../app.json';
import { version } from '../../package.json';
import { createDeviceServices } from '../../src/native/createDeviceServices';
import { createStore } from '../../src/store/createStore';
import { launchScenario } from '../launchScenario';
import { createSimulatorServices } from './createSimulatorServices';
import { SIMULATOR_PARAMETERS as parameters } from './parameters';

const base = createDeviceServices({ version, contactAddress, apiBaseUrl: 'http://127.0.0.1:5055' });
const standInStore = createAsyncStorage('stand-ins');
const services = createSimulatorServices(base, { base, parameters, standInStore });
const store = createStore(services);
void store.dispatch(launchScenario(parameters.scenario, standInStore));
registerApp(store, services);
