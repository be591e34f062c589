import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { App } from './App';
import { deviceServices } from './src/services';
import { ads } from './src/services/ads';
import { billing } from './src/services/billing';
import { cloudBackup } from './src/services/cloudBackup';
import { compressor } from './src/services/compressor';

const services = { ...deviceServices, ads, billing, cloudBackup, compressor };

preventAutoHideAsync();
registerRootComponent(() => <App services={services} />);
