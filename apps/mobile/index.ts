import { registerRootComponent } from 'expo';

import { createApp } from '@/app/create-app';
import { createNativeServices } from '@/services/native';

registerRootComponent(createApp(createNativeServices()));
