import { AppRegistry } from 'react-native';
import { App } from './App';
import { name as appName } from './app.json';
import { createPhoneDevice } from './src/device/createPhoneDevice';
import { createServices } from './src/state/createServices';

// This registers notifee's handlers, so it runs at load: Android delivers their events without mounting the app.
const device = createPhoneDevice();
const services = createServices(device);

function PhoneApp() {
    return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => PhoneApp);
