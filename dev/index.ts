import '@expo/metro-runtime';
import '../src/configureArktype';
import { registerRootComponent } from 'expo';
import { getLinkingURL } from 'expo-linking';
import { createApp } from '../src/createApp';
import { createDevServices } from './createDevServices';
import { exposeController } from './simulation/exposeController';

const launchUrl = new URL(getLinkingURL() ?? 'fluidlab://');

registerRootComponent(exposeController(createApp(createDevServices(launchUrl.searchParams))));
