import { registerRootComponent } from 'expo';
import { createApp } from './src/app/App';

registerRootComponent(createApp());
