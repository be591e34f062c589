import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { createDevEnvironment } from './devEnvironment';
import { DevRoot } from './DevRoot';

// Each module fails at import on the other platform.
const { createPlatformServices } =
  Platform.OS === 'web' ? require('./browser') : require('./phoneServices');

const environment = createDevEnvironment(createPlatformServices);

registerRootComponent(() => <DevRoot environment={environment} />);
