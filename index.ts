import { registerRootComponent } from 'expo';

import { createApp } from '@/app/createApp';
import { createExpoPlatform } from '@/services/device/createExpoPlatform';

registerRootComponent(createApp(createExpoPlatform()));
