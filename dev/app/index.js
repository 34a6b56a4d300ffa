// The development entry point: the real app, with stand-ins handed in and the dev panel beside it.
import 'react-native-gesture-handler';
import { registerRootComponent } from 'expo';
import { DevShell } from './DevShell.js';

registerRootComponent(DevShell);
