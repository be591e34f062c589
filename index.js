import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { App } from './App';
import { deviceServices } from './src/services';
import { ads } from './src/services/ads';
import { billing } from './src/services/billing';

const services = { ...deviceServices, ads, billing };

preventAutoHideAsync();
registerRootComponent(() => <App services={services} />);
