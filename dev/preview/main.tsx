import { AppRegistry, type RootTag } from 'react-native';
import { registerApp } from '../../App';
import { name as appName } from '../../app.json';
import { createStore } from '../../src/store/createStore';
import { launchScenario } from '../launchScenario';
import { createPreviewContext } from './createPreviewContext';
import { createPreviewServices } from './createPreviewServices';
import { injectStorageFault } from './storageFaults';
import './preview.css';

const parameters = Object.fromEntries(new URLSearchParams(window.location.search));
const context = createPreviewContext(parameters);
const services = createPreviewServices(context);
const store = createStore(services);

injectStorageFault(services, parameters.storage, 'beforeLaunch');
await store.dispatch(launchScenario(parameters.scenario, context.standInStore));
injectStorageFault(services, parameters.storage, 'afterLaunch');

registerApp(store, services);
// react-native-web takes a DOM element where React Native takes a view tag.
const rootTag = document.getElementById('root') as unknown as RootTag;
AppRegistry.runApplication(appName, { rootTag, initialProps: {} });
