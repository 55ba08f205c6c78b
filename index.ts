import '@expo/metro-runtime';
import './src/configureArktype';
import { registerRootComponent } from 'expo';
import { createApp } from './src/createApp';
import { createPlatformServices } from './src/platform/createPlatformServices';

registerRootComponent(createApp(createPlatformServices()));
